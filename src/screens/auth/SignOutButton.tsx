import type { ReactElement } from 'react';
import { Button } from '../../components';
import type { ButtonProps } from '../../components';
import { useSignOutSheet } from './useSignOutSheet';

export function SignOutButton(
  props: Pick<ButtonProps, 'size' | 'variant'>,
): ReactElement {
  const { open, sheet } = useSignOutSheet();
  return (
    <>
      <Button variant="text" {...props} label="Sign out" onPress={open} />
      {sheet}
    </>
  );
}
