import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { Button } from '../../../components';
import { useRestoreMember } from './useRestoreMember';

export function RestoreButton({ member }: { member: Member }): ReactElement {
  const restoreMember = useRestoreMember();
  // An id, not a boolean: the list recycles this component for other members.
  const [pendingMemberId, setPendingMemberId] = useState<string | null>(null);

  async function submitRestoration(): Promise<void> {
    setPendingMemberId(member.id);
    await restoreMember(member);
    setPendingMemberId(null);
  }

  return (
    <Button
      size="small"
      variant="tinted"
      label="Restore"
      accessibilityLabel={`Restore ${member.name}`}
      isLoading={pendingMemberId === member.id}
      onPress={submitRestoration}
    />
  );
}
