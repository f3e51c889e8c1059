import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import {
  CardsSkeleton,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  SectionLabel,
} from '../../../components';
import { useNavigateToTab } from '../../../navigation/useNavigateToTab';
import { useStoredQuery } from '../../memberHome/useStoredQuery';
import { getSlotPhase } from '../slotStatus';
import { useNow } from '../useNow';
import { useBookingRows } from './useBookingRows';

export function UpcomingBookings({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const navigateToTab = useNavigateToTab();
  const now = useNow();
  const query = useStoredQuery('listBookings', {
    memberId,
    period: 'upcoming',
  });
  const upcoming = (query.currentData?.items ?? []).filter(
    ({ slot }) => getSlotPhase(slot, now) !== 'ended',
  );
  const { renderRow, sheets } = useBookingRows(upcoming);
  // New params return the tab to the day of the next class.
  const openSchedule = (): void => navigateToTab('Classes', {});
  return (
    <>
      <SectionLabel
        title="Upcoming bookings"
        action={{ label: 'Book a class', onPress: openSchedule }}
      />
      <QueryView
        query={query}
        isCompact
        skeleton={<CardsSkeleton heights={[65]} />}
      >
        {() => (
          <ListGroup>
            {upcoming.length > 0 ? (
              upcoming.map(renderRow)
            ) : (
              <ListRow
                title="Nothing booked yet"
                subtitle="See what’s on and save your spot."
                leading={<IconTile icon={CalendarPlus} />}
                onPress={openSchedule}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      {sheets}
    </>
  );
}
