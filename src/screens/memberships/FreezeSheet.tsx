import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useFreezeMembershipMutation, usePreviewFreezeQuery } from '../../api';
import type { MembershipDetails } from '../../api';
import {
  ChoiceGroup,
  DateField,
  FieldRow,
  FormSheet,
  IconTile,
  KeyValueRow,
  NumberField,
} from '../../components';
import {
  addDays,
  allowBlankInput,
  createIntegerInputSchema,
  formatCount,
  formatDate,
  useDebouncedValue,
  useFormatters,
} from '../../utils';
import type { CalendarDate } from '../../utils';
import { ReasonField, reasonSchema } from '../payments/ReasonField';
import { useSaveOnce } from '../payments/useSaveOnce';
import { EndDateRows } from './EndDateRows';
import { listOpenFreezes } from './membershipState';
import { PreviewCard } from './PreviewCard';

const dayCountSchema = createIntegerInputSchema(1, 365);
const freezeSchema = z.object({
  startDate: z.string(),
  dayCount: dayCountSchema,
  reason: allowBlankInput(reasonSchema),
});
const DAY_COUNT_OPTIONS = ['7', '14', '30', '60'].map(value => ({
  value,
  label: `${value} days`,
}));

/** Returns the first day from `today` that `membership` covers and that is not frozen. */
function findFirstFreeDate(
  membership: MembershipDetails,
  today: CalendarDate,
): CalendarDate {
  return listOpenFreezes(membership, today).reduce(
    (date, freeze) =>
      freeze.startDate <= date && date <= freeze.endDate
        ? addDays(freeze.endDate, 1)
        : date,
    membership.startDate > today ? membership.startDate : today,
  );
}

export function FreezeSheet({
  membership,
  onClose,
}: {
  membership: MembershipDetails;
  onClose: () => void;
}): ReactElement {
  const { getToday } = useFormatters();
  const [freezeMembership] = useFreezeMembershipMutation();
  const form = useForm({
    resolver: zodResolver(freezeSchema),
    defaultValues: {
      startDate: findFirstFreeDate(membership, getToday()),
      dayCount: '14',
      reason: '',
    },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const [startDate, dayCountText] = useWatch({
    control,
    name: ['startDate', 'dayCount'],
  });
  const dayCount = dayCountSchema.safeParse(dayCountText).data;
  const previewDayCount = useDebouncedValue(dayCount);
  const query = usePreviewFreezeQuery(
    previewDayCount
      ? {
          id: membership.id,
          freezePreviewRequest: { startDate, dayCount: previewDayCount },
        }
      : skipToken,
  );
  const isPreviewCurrent =
    dayCount === previewDayCount && query.currentData !== undefined;

  return (
    <FormSheet
      title={`Freeze ${membership.planName}`}
      subtitle="No check-in or classes while frozen"
      leading={<IconTile icon={Snowflake} tone="info" />}
      form={form}
      submitLabel={
        dayCount ? `Freeze for ${formatCount(dayCount, 'day')}` : 'Freeze'
      }
      isSubmitDisabled={dayCount !== undefined && !isPreviewCurrent}
      onSubmit={values =>
        saveOnce(
          id =>
            freezeMembership({
              id: membership.id,
              freezeRequest: { id, ...values },
            }),
          `Frozen for ${formatCount(values.dayCount, 'day')}`,
        )
      }
      onClose={onClose}
    >
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label="From"
          minimumDate={membership.startDate}
          maximumDate={membership.endDate}
        />
        <NumberField
          control={control}
          name="dayCount"
          label="For"
          unit="days"
        />
      </FieldRow>
      <ChoiceGroup
        label="Common lengths"
        options={DAY_COUNT_OPTIONS}
        selectedValues={[dayCountText]}
        onPress={value =>
          form.setValue('dayCount', value, { shouldValidate: true })
        }
      />
      <ReasonField
        control={control}
        label="Reason (optional)"
        placeholder="Travel, injury…"
      />
      <PreviewCard query={query}>
        {preview => (
          <>
            <KeyValueRow
              label="Back on"
              value={formatDate(addDays(preview.lastDate, 1))}
            />
            <EndDateRows preview={preview} />
          </>
        )}
      </PreviewCard>
    </FormSheet>
  );
}
