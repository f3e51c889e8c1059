import type { ReactElement } from 'react';
import { Button } from '../../components';

interface CheckOutButtonProps {
  memberName: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function CheckOutButton({
  memberName,
  ...buttonProps
}: CheckOutButtonProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      size="small"
      variant="secondary"
      label="Check out"
      accessibilityLabel={`Check out ${memberName}`}
    />
  );
}
