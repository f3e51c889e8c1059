import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  usePreviewClosureQuery,
} from '../../../api';
import type { ClosurePeriod } from '../../../api';
import {
  Banner,
  Card,
  CardsSkeleton,
  KeyValueRow,
  QueryView,
} from '../../../components';
import { formatCount, useFormatters } from '../../../utils';
import { countClosedDays } from './closureFormSchema';

interface ClosurePreviewCardProps {
  period: ClosurePeriod;
  extendsPlans: boolean;
}

export function ClosurePreviewCard({
  period,
  extendsPlans,
}: ClosurePreviewCardProps): ReactElement {
  const { formatNumber } = useFormatters();
  const query = usePreviewClosureQuery({ closurePeriod: period });
  if (
    hasErrorCode(query.error, 'closure_overlap') &&
    query.currentData === undefined
  ) {
    return <Banner tone="warning" message={getErrorMessage(query.error)} />;
  }
  return (
    <QueryView
      query={query}
      isCompact
      skeleton={<CardsSkeleton heights={[132]} />}
    >
      {preview => (
        <Card testID="closure-preview">
          <KeyValueRow
            label="Closed for"
            value={formatCount(
              countClosedDays(period.startDate, period.endDate),
              'day',
            )}
          />
          <KeyValueRow
            label="Classes cancelled"
            value={formatNumber(preview.slotCount)}
          />
          <KeyValueRow
            label="Booked members told"
            value={formatNumber(preview.bookedMemberCount)}
          />
          <KeyValueRow
            label="Plans extended"
            value={
              extendsPlans ? formatNumber(preview.coveredMemberCount) : 'None'
            }
          />
        </Card>
      )}
    </QueryView>
  );
}
