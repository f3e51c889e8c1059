import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import type { PaymentMethod } from '../../../api';
import {
  ChipRow,
  ChoiceField,
  DateField,
  FieldRow,
  FormSheet,
} from '../../../components';
import {
  addDays,
  addMonths,
  getCalendarRange,
  useFormatters,
} from '../../../utils';
import type { CalendarDate } from '../../../utils';
import { PAYMENT_METHOD_OPTIONS } from '../paymentMethods';
import type { PaymentFilters } from './paymentFilters';

const filterSchema = z
  .object({
    method: z.custom<PaymentMethod | null>(),
    from: z.string(),
    to: z.string(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Pick a later day.',
  });

function buildPeriods(
  today: CalendarDate,
): Record<string, Pick<PaymentFilters, 'from' | 'to'>> {
  const yesterday = addDays(today, -1);
  return {
    Today: { from: today, to: today },
    Yesterday: { from: yesterday, to: yesterday },
    'This month': getCalendarRange(today, 'month'),
    'Last month': getCalendarRange(addMonths(today, -1), 'month'),
  };
}

interface PaymentFilterSheetProps {
  filters: PaymentFilters;
  onApply: (filters: PaymentFilters) => void;
  onClose: () => void;
}

export function PaymentFilterSheet({
  filters,
  onApply,
  onClose,
}: PaymentFilterSheetProps): ReactElement {
  const periods = buildPeriods(useFormatters().getToday());
  const form = useForm({
    resolver: zodResolver(filterSchema),
    defaultValues: filters,
  });
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const periodNames = Object.keys(periods);

  return (
    <FormSheet
      title="Filter payments"
      form={form}
      submitLabel="Show payments"
      onSubmit={async values => {
        onApply(values);
        return true;
      }}
      onClose={onClose}
    >
      <ChipRow
        label="Period"
        options={periodNames.map(name => ({ value: name, label: name }))}
        value={
          periodNames.find(
            name => periods[name].from === from && periods[name].to === to,
          ) ?? ''
        }
        onChange={name => form.reset({ ...form.getValues(), ...periods[name] })}
      />
      <FieldRow>
        <DateField
          isClearable
          control={control}
          name="from"
          label="From"
          placeholder="Any day"
        />
        <DateField
          isClearable
          control={control}
          name="to"
          label="To"
          placeholder="Any day"
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="method"
        label="Method"
        mode="optional"
        options={PAYMENT_METHOD_OPTIONS}
      />
    </FormSheet>
  );
}
