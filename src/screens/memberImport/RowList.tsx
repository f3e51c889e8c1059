import { useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { MemberImport, PreviewRow, RejectedRow } from '../../api';
import { ListRow, Pill, QueryList, Text } from '../../components';
import {
  formatPhone,
  isNegativeMoney,
  isPositiveMoney,
  joinDetails,
  negateMoney,
  useFormatters,
} from '../../utils';
import { MemberRow } from '../members/MemberRow';
import { describePlanProgress } from '../members/memberStatus';
import { describeRejection, getRejectedName } from './rejectedRows';

interface RowListProps {
  rows: readonly (PreviewRow | RejectedRow)[];
  columns: MemberImport['columns'];
  header: ReactNode;
}

/** The rows of a file, accepted or rejected, under a `header` that scrolls with them. */
export function RowList({ rows, columns, header }: RowListProps): ReactElement {
  const renderRow = useCallback(
    (row: PreviewRow | RejectedRow) =>
      'cause' in row ? (
        <ListRow
          title={getRejectedName(row, columns) || 'No name'}
          subtitle={describeRejection(row)}
          subtitleLineCount={0}
          trailing={<Pill label={`Row ${row.rowNumber}`} tone="warning" />}
        />
      ) : (
        <AcceptedRow row={row} />
      ),
    [columns],
  );

  return (
    <QueryList
      header={header}
      list={{ items: rows, isFetching: false, refetch: () => undefined }}
      getKey={row => String(row.rowNumber)}
      renderItem={renderRow}
      empty={null}
    />
  );
}

/** Shows the phone, the plan's end and the balance together, since each may have been misread. */
function AcceptedRow({ row }: { row: PreviewRow }): ReactElement {
  const { formatShortMoney, getToday } = useFormatters();
  const plan = joinDetails(
    row.planName,
    row.planName && describePlanProgress(row, getToday()),
  );
  return (
    <MemberRow
      member={{ ...row, photoId: null }}
      subtitle={
        <>
          {[formatPhone(row.phone), plan].filter(Boolean).join('\n')}
          {isPositiveMoney(row.balance) && (
            <Text color="danger">{`\n${formatShortMoney(row.balance)} due`}</Text>
          )}
          {isNegativeMoney(row.balance) && (
            <Text color="accent">
              {`\n${formatShortMoney(negateMoney(row.balance))} in credit`}
            </Text>
          )}
        </>
      }
    />
  );
}
