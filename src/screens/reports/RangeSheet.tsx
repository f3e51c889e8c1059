import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import type { ReportPeriod } from '../../api';
import { DateField, FormSheet } from '../../components';
import { countDaysBetween, useFormatters } from '../../utils';
import { MAX_PERIOD_DAYS } from './period';

const rangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'Pick a date on or after the first.',
  })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_PERIOD_DAYS, {
    path: ['to'],
    message: `A report covers up to ${MAX_PERIOD_DAYS} days.`,
  });

interface RangeSheetProps {
  period: ReportPeriod;
  onSelect: (period: ReportPeriod) => void;
  onClose: () => void;
}

export function RangeSheet({
  period: { from, to },
  onSelect,
  onClose,
}: RangeSheetProps): ReactElement {
  const today = useFormatters().getToday();
  const form = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { from, to: to < today ? to : today },
  });
  return (
    <FormSheet
      form={form}
      title="Pick dates"
      subtitle={`Up to ${MAX_PERIOD_DAYS} days`}
      submitLabel="Show report"
      onSubmit={async range => {
        onSelect(range);
        return true;
      }}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="from"
        label="From"
        maximumDate={today}
      />
      <DateField
        control={form.control}
        name="to"
        label="To"
        maximumDate={today}
      />
    </FormSheet>
  );
}
