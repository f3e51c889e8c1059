import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { applySaveError, useCreateGymMutation, useGetMeQuery } from '../../api';
import {
  BrandMark,
  Button,
  FormScreen,
  ScreenHeader,
  Stack,
  Text,
  TextField,
} from '../../components';
import { createTextInputSchema, MAX_NAME_LENGTH } from '../../utils';
import { SignOutButton } from '../auth/SignOutButton';
import { SwitchGymButton } from '../gyms/SwitchGymButton';
import { RegionFields, regionSchema } from './RegionFields';
import { inferRegion } from './regions';

const gymSchema = regionSchema.extend({
  ownerName: createTextInputSchema(MAX_NAME_LENGTH, 'Enter your name.'),
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter your gym’s name.'),
  branchName: createTextInputSchema(
    MAX_NAME_LENGTH,
    'Enter a name for the branch.',
  ),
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

  const submit = form.handleSubmit(async gymSetupRequest => {
    const { error } = await createGym({ gymSetupRequest });
    if (error) {
      applySaveError(error, form);
    }
  });

  return (
    <FormScreen
      header={
        <ScreenHeader
          leading="none"
          actions={
            <>
              <SwitchGymButton />
              <SignOutButton size="small" />
            </>
          }
        >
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
        placeholder="As shown on receipts"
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
      <FormProvider {...form}>
        <RegionFields />
      </FormProvider>
    </FormScreen>
  );
}
