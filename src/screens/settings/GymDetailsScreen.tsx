import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { omitPlaceholder, useGetGymSettingsQuery } from '../../api';
import type { GymSettings } from '../../api';
import {
  QueryScreen,
  ScreenHeader,
  SectionLabel,
  TextField,
} from '../../components';
import {
  allowBlankInput,
  createTextInputSchema,
  MAX_NAME_LENGTH,
} from '../../utils';
import { RegionFields, regionSchema } from '../setup/RegionFields';
import { SettingsForm } from './SettingsForm';

const TITLE = 'Gym details';

const detailsSchema = regionSchema.extend({
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter your gym’s name.'),
  address: allowBlankInput(createTextInputSchema(500)),
});

export function GymDetailsScreen(): ReactElement {
  return (
    <QueryScreen
      query={omitPlaceholder(useGetGymSettingsQuery())}
      header={<ScreenHeader title={TITLE} />}
    >
      {settings => <GymDetailsForm {...settings} />}
    </QueryScreen>
  );
}

function GymDetailsForm({ gym, isLocaleFixed }: GymSettings): ReactElement {
  const { name, address, countryCode, currency, timezone } = gym;
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      name,
      address: address ?? '',
      countryCode,
      currency,
      timezone,
    },
  });
  return (
    <SettingsForm title={TITLE} form={form}>
      <TextField
        control={form.control}
        name="name"
        label="Gym name"
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={100}
        onNext={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label="Address"
        hint="Printed on new receipts."
        autoCapitalize="words"
        autoComplete="street-address"
        multiline
        maxLength={500}
      />
      <SectionLabel title="Region" />
      <FormProvider {...form}>
        <RegionFields isFixed={isLocaleFixed} />
      </FormProvider>
    </SettingsForm>
  );
}
