import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api';
import type { GymUser } from '../../api';
import { Button, RadioCard, Sheet, Stack } from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import { switchGym, useAppDispatch, useAppSelector } from '../../store';

interface GymSwitcher {
  /** Whether the account has a user in another gym. */
  canSwitch: boolean;
  open: () => void;
  /** Render it anywhere in the screen. */
  sheet: ReactElement;
}

export function useGymSwitcher(): GymSwitcher {
  const dispatch = useAppDispatch();
  // Not `useCurrentUser`: an owner whose gym is not set up can switch too.
  const user = useAppSelector(state => state.auth.user);
  const [isVisible, setIsVisible] = useState(false);
  const [selection, setSelection] = useState<GymUser>();
  const [isSwitching, setIsSwitching] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const gymUsers = user?.gymUsers ?? [];
  const target =
    selection ?? gymUsers.find(({ userId }) => userId !== user?.id);

  async function switchToTarget(): Promise<void> {
    if (target === undefined || target.userId === user?.id) {
      setIsVisible(false);
      return;
    }
    setIsSwitching(true);
    setErrorMessage(undefined);
    try {
      await dispatch(switchGym(target.gymId));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsSwitching(false);
  }

  return {
    canSwitch: gymUsers.length > 1,
    open: () => {
      setErrorMessage(undefined);
      setIsVisible(true);
    },
    sheet: (
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Switch gym"
        errorMessage={errorMessage}
        footer={
          <Button
            label={`Open ${target?.gymName ?? 'gym setup'}`}
            isLoading={isSwitching}
            onPress={switchToTarget}
          />
        }
      >
        <Stack role="radiogroup" aria-label="Gym" gap="sm">
          {gymUsers.map(gymUser => (
            <RadioCard
              key={gymUser.userId}
              title={gymUser.gymName ?? 'Your new gym'}
              subtitle={
                gymUser.gymId ? ROLE_LABELS[gymUser.role] : 'Not set up yet'
              }
              value={gymUser.userId === user?.id ? 'Current' : undefined}
              isSelected={gymUser.userId === target?.userId}
              onPress={() => setSelection(gymUser)}
            />
          ))}
        </Stack>
      </Sheet>
    ),
  };
}
