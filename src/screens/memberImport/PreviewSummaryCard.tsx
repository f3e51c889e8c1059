import type { ReactElement } from 'react';
import type { MemberImport } from '../../api';
import { Figure, HeroCard, Pill, Row, Stack, Text } from '../../components';
import {
  formatCount,
  isPositiveMoney,
  joinDetails,
  useFormatters,
} from '../../utils';

export function PreviewSummaryCard({
  report,
}: {
  report: MemberImport;
}): ReactElement {
  const { formatNumber, formatShortMoney } = useFormatters();
  const { createdCount, matchedCount, dueAmount, newPlanNames } = report;
  const rejectedCount = report.rejectedRows.length;
  const details = joinDetails(
    createdCount === 1 ? 'new member' : 'new members',
    isPositiveMoney(dueAmount) && `${formatShortMoney(dueAmount)} due`,
    newPlanNames.length > 0 && formatCount(newPlanNames.length, 'new plan'),
  );
  return (
    <HeroCard>
      <Stack>
        <Stack gap="xxs" accessible>
          <Text variant="overline" color="accent">
            {createdCount > 0 ? 'Ready to import' : 'Nothing to import'}
          </Text>
          <Figure variant="display">{formatNumber(createdCount)}</Figure>
          <Text variant="caption" color="textSoft">
            {details}
          </Text>
        </Stack>
        {matchedCount + rejectedCount > 0 && (
          <Row gap="sm" wrap>
            {matchedCount > 0 && (
              <Pill
                tone="info"
                label={`${formatNumber(matchedCount)} already listed`}
              />
            )}
            {rejectedCount > 0 && (
              <Pill
                tone="warning"
                label={`${formatCount(rejectedCount, 'row')} left out`}
              />
            )}
          </Row>
        )}
      </Stack>
    </HeroCard>
  );
}
