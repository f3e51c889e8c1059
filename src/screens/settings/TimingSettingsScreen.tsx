import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { NumberField } from '../../components';
import { useGym } from '../../store';
import { createIntegerInputSchema } from '../../utils';
import { SettingsForm } from './SettingsForm';

const timingSchema = z.object({
  reminderLeadDays: createIntegerInputSchema(1, 30),
  cancelCutoffHours: createIntegerInputSchema(0, 168),
  autoCheckOutHours: createIntegerInputSchema(1, 24),
});

export function TimingSettingsScreen(): ReactElement {
  const gym = useGym();
  const form = useForm({
    resolver: zodResolver(timingSchema),
    defaultValues: {
      reminderLeadDays: String(gym.reminderLeadDays),
      cancelCutoffHours: String(gym.cancelCutoffHours),
      autoCheckOutHours: String(gym.autoCheckOutHours),
    },
  });
  return (
    <SettingsForm title="Reminders and time limits" form={form}>
      <NumberField
        control={form.control}
        name="reminderLeadDays"
        label="Renewal reminder"
        unit="days before a plan ends"
        hint="Members are reminded again on the last day."
        onNext={() => form.setFocus('cancelCutoffHours')}
      />
      <NumberField
        control={form.control}
        name="cancelCutoffHours"
        label="Cancellation cut-off"
        unit="hours before a class"
        hint="A booking cancelled later than this counts as a no-show."
        onNext={() => form.setFocus('autoCheckOutHours')}
      />
      <NumberField
        control={form.control}
        name="autoCheckOutHours"
        label="Automatic check-out"
        unit="hours after check-in"
        hint="Someone who doesn’t check out leaves “Inside now” after this long."
      />
    </SettingsForm>
  );
}
