import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportPeriod } from '../../api';
import { DataCard, Figure, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../utils';
import { describeChange } from './period';

interface HeadlineCardProps {
  title: string;
  value: number;
  previousValue: number;
  previousPeriod: ReportPeriod;
  formatValue: (value: number) => string;
  children?: ReactNode;
}

/** A report's main figure against the previous period, above its chart. */
export function HeadlineCard({
  title,
  value,
  previousValue,
  previousPeriod,
  formatValue,
  children,
}: HeadlineCardProps): ReactElement {
  const change = describeChange(
    value,
    previousValue,
    previousPeriod,
    useFormatters().getToday(),
  );
  return (
    <DataCard>
      <Stack accessible gap="xxs">
        <Text variant="overline" color="textMuted">
          {title}
        </Text>
        <Row gap="sm" wrap style={styles.figures}>
          <Figure fitLength={14} testID="report-total">
            {formatValue(value)}
          </Figure>
          {change && (
            <Text variant="caption" color="textMuted">
              {change}
            </Text>
          )}
        </Row>
      </Stack>
      {children}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline', rowGap: 0 },
});
