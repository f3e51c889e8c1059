import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { applySaveError, useCreateGymMutation, useGetMeQuery } from '../../api';
import {
  BrandMark,
  Button,
  FormScreen,
  ScreenHeader,
  SelectField,
  Stack,
  Text,
  TextField,
} from '../../components';
import { createTextInputSchema } from '../../utils';
import { SignOutButton } from '../auth/SignOutButton';
import {
  getRegionDefaults,
  inferRegion,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from './regions';
import type { Region } from './regions';

const MAX_NAME_LENGTH = 100;

const gymSchema = z.object({
  ownerName: createTextInputSchema(MAX_NAME_LENGTH, 'Enter your name.'),
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter your gym’s name.'),
  branchName: createTextInputSchema(
    MAX_NAME_LENGTH,
    'Enter a name for the branch.',
  ),
  countryCode: z.string().min(1, 'Choose a country.'),
  currency: z.string().min(1, 'Choose a currency.'),
  timezone: z.string().min(1, 'Choose a time zone.'),
});

export function GymSetupScreen(): ReactElement {
  const [createGym] = useCreateGymMutation();
  // The root navigator leaves this screen once the refetched user has a gym.
  const { isFetching: isLoadingUser } = useGetMeQuery();
  const deviceRegion = useMemo(
    () => inferRegion(new Intl.DateTimeFormat().resolvedOptions().timeZone),
    [],
  );
  const form = useForm({
    resolver: zodResolver(gymSchema),
    defaultValues: { ownerName: '', name: '', branchName: '', ...deviceRegion },
  });
  const { control, formState } = form;

  const countryCode = useWatch({ control, name: 'countryCode' });
  const countryOptions = useMemo(listCountryOptions, []);
  const currencyOptions = useMemo(listCurrencyOptions, []);
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(countryCode),
    [countryCode],
  );

  function setRegion(region: Region): void {
    for (const [name, value] of Object.entries(region)) {
      form.setValue(name as keyof Region, value, {
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  const submit = form.handleSubmit(async gymSetupRequest => {
    const { error } = await createGym({ gymSetupRequest });
    if (error) {
      applySaveError(error, form);
    }
  });

  return (
    <FormScreen
      header={
        <ScreenHeader leading="none" actions={<SignOutButton size="small" />}>
          <BrandMark size={44} />
        </ScreenHeader>
      }
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label="Create my gym"
          isLoading={
            formState.isSubmitting ||
            (formState.isSubmitSuccessful && isLoadingUser)
          }
          onPress={submit}
        />
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="figure">
          Set up your gym
        </Text>
        <Text color="textSoft">
          A few details, and you’re ready for your first member.
        </Text>
      </Stack>
      <TextField
        control={control}
        name="ownerName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => form.setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        label="Gym name"
        placeholder="As it should appear on receipts"
        autoCapitalize="words"
        autoComplete="organization"
        onNext={() => form.setFocus('branchName')}
      />
      <TextField
        control={control}
        name="branchName"
        label="First branch"
        placeholder="Such as Downtown or Main"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="countryCode"
        label="Country"
        placeholder="Choose"
        hint="Phone numbers without a + are read as this country’s."
        options={countryOptions}
        onSelect={code =>
          code !== countryCode &&
          setRegion(getRegionDefaults(code, deviceRegion.timezone))
        }
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        placeholder="Choose"
        options={currencyOptions}
      />
      <SelectField
        control={control}
        name="timezone"
        label="Time zone"
        placeholder="Choose"
        hint="Currency and time zone are fixed after the first payment or check-in."
        options={timeZoneOptions}
        onSelect={zone => countryCode === '' && setRegion(inferRegion(zone))}
      />
    </FormScreen>
  );
}
