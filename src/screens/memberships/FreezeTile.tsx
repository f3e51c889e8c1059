import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { getErrorMessage, useLazyListMembershipsQuery } from '../../api';
import type { Member } from '../../api';
import { ActionTile, useToast } from '../../components';
import { useFormatters } from '../../utils';
import { findCurrentFreeze, findMainMembership } from './membershipState';
import { useFreezeSheet } from './useFreezeSheet';

/** Freezes the member's main membership, or ends their current freeze. */
export function FreezeTile({ member }: { member: Member }): ReactElement {
  const toast = useToast();
  const { getToday } = useFormatters();
  const [listMemberships, { isFetching }] = useLazyListMembershipsQuery();
  const { openSheet, sheet } = useFreezeSheet();
  const isFrozen = member.status === 'frozen';

  async function openTarget(): Promise<void> {
    const { data, error } = await listMemberships({ id: member.id });
    if (error || !data) {
      toast.showError(getErrorMessage(error));
      return;
    }
    const freezes = data.items.flatMap(
      membership => findCurrentFreeze(membership, getToday()) ?? [],
    );
    const target = freezes.at(0) ?? findMainMembership(data.items);
    if (target) {
      openSheet(target);
    } else {
      toast.showInfo('There is no running plan to freeze.');
    }
  }

  return (
    <>
      <ActionTile
        icon={isFrozen ? Sun : Snowflake}
        label={isFrozen ? 'Unfreeze' : 'Freeze'}
        isDisabled={isFetching || member.status === 'expired'}
        onPress={openTarget}
      />
      {sheet}
    </>
  );
}
