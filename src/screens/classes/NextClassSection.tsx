import type { ReactElement } from 'react';
import { useListSlotsQuery } from '../../api';
import type { SlotPage } from '../../api';
import { SectionLabel } from '../../components';
import type { QueryState } from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { addDays, joinDetails, useFormatters } from '../../utils';
import { getSlotPhase } from './slotStatus';
import { StaffSlotCard } from './StaffSlotItem';
import { useNow } from './useNow';

const LOOKAHEAD_DAYS = 7;
// More than one, so that the next slot is at hand when the first ends.
const SLOT_LIMIT = 20;

/** Call this in the screen, so that the request does not wait for the screen's other data. */
export function useNextSlots(branchId: string): QueryState<SlotPage> {
  const today = useFormatters().getToday();
  return useListSlotsQuery({
    from: today,
    to: addDays(today, LOOKAHEAD_DAYS),
    branchId,
    isUpcoming: true,
    limit: SLOT_LIMIT,
  });
}

/** Draws nothing for a branch with no class ahead. */
export function NextClassSection({
  query,
}: {
  query: QueryState<SlotPage>;
}): ReactElement | null {
  const { getToday, formatRelativeDate } = useFormatters();
  const navigateToTab = useNavigateToTab();
  const now = useNow();
  const slot = query.currentData?.items.find(
    other => getSlotPhase(other, now) !== 'ended',
  );
  if (slot === undefined) {
    return null;
  }
  const { localDate } = slot;
  return (
    <>
      <SectionLabel
        title={joinDetails(
          'Next class',
          localDate !== getToday() && formatRelativeDate(localDate),
        )}
        action={{
          label: 'Schedule',
          onPress: () => navigateToTab('Classes', { date: localDate }),
        }}
      />
      <StaffSlotCard slot={slot} now={now} />
    </>
  );
}
