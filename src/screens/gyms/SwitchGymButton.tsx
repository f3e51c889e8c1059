import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';
import { useGymSwitcher } from './useGymSwitcher';

/** Renders nothing for an account with one gym. */
export function SwitchGymButton(): ReactElement | null {
  const { canSwitch, open, sheet } = useGymSwitcher();
  if (!canSwitch) {
    return null;
  }
  return (
    <>
      <IconButton icon={ArrowLeftRight} label="Switch gym" onPress={open} />
      {sheet}
    </>
  );
}
