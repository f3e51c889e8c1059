import type { ReactElement } from 'react';
import type { AttendanceReport } from '../../api';
import { StatsStrip } from '../../components';
import { countDaysBetween, useFormatters } from '../../utils';
import { formatHour } from './charts/chartPoints';
import { sumByHour } from './charts/HeatMap';
import type { ReportFilter } from './reportFilter';

const NO_VALUE = '–';

/** The secondary figures of a period that has visits. */
export function AttendanceStats({
  report,
  filter,
}: {
  report: AttendanceReport;
  filter: ReportFilter;
}): ReactElement {
  const { formatNumber, getToday } = useFormatters();
  const { checkInCount, checkInsPerMember, averageDurationMin, series } =
    report;
  const formatAverage = (value: number): string =>
    formatNumber(Number(value.toFixed(value < 100 ? 1 : 0)));
  const elapsedDayCount = Math.min(
    series.length,
    countDaysBetween(filter.from, getToday()) + 1,
  );
  const countsByHour = sumByHour(report.heatMap);
  const busiestHour = countsByHour.indexOf(Math.max(...countsByHour));

  return (
    <StatsStrip
      stats={[
        series.length === 1
          ? { label: 'Busiest', value: formatHour(busiestHour) }
          : {
              label: 'Per day',
              value: formatAverage(checkInCount / elapsedDayCount),
            },
        {
          label: 'Per member',
          value:
            checkInsPerMember === null
              ? NO_VALUE
              : formatAverage(checkInsPerMember),
        },
        {
          label: 'Avg stay',
          value:
            averageDurationMin === null
              ? NO_VALUE
              : `${averageDurationMin} min`,
        },
      ]}
    />
  );
}
