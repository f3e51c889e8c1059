import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { applySaveError, useUpdateGymSettingsMutation } from '../../api';
import type { GymSettingsRequest } from '../../api';
import {
  Button,
  ConfirmSheet,
  FormScreen,
  ScreenHeader,
  useDiscardGuard,
  useToast,
} from '../../components';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface SettingsFormProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** The words for fields that the server refuses. */
  fieldMessages?: Partial<Record<Path<Input>, string>>;
  /** Returns the question to ask before saving `changes`, if any. */
  getConfirmation?: (changes: GymSettingsRequest) => Confirmation | undefined;
  children: ReactNode;
}

/** Saves only the edited fields, so that a change made meanwhile on another phone is kept. */
export function SettingsForm<
  Input extends FieldValues,
  Output extends GymSettingsRequest,
>({
  title,
  form,
  fieldMessages,
  getConfirmation,
  children,
}: SettingsFormProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const [updateSettings, { isLoading }] = useUpdateGymSettingsMutation();
  const { dirtyFields, errors, isDirty } = useFormState({
    control: form.control,
  });
  const guard = useDiscardGuard(isDirty);
  const [unconfirmed, setUnconfirmed] = useState<{
    changes: GymSettingsRequest;
    confirmation: Confirmation;
  }>();

  async function saveChanges(changes: GymSettingsRequest): Promise<void> {
    const { error } = await updateSettings({ gymSettingsRequest: changes });
    setUnconfirmed(undefined);
    if (!error) {
      toast.showSuccess('Settings saved');
      guard.allowLeave();
      navigation.goBack();
    } else {
      applySaveError(error, form, fieldMessages);
    }
  }

  const submitForm = form.handleSubmit(async values => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    const confirmation = getConfirmation?.(changes);
    if (confirmation) {
      setUnconfirmed({ changes, confirmation });
    } else {
      await saveChanges(changes);
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      errorMessage={errors.root?.message}
      footer={
        <Button
          label="Save changes"
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
    >
      {children}
      <ConfirmSheet
        title=""
        confirmLabel=""
        {...unconfirmed?.confirmation}
        isVisible={unconfirmed !== undefined}
        isLoading={isLoading}
        onClose={() => setUnconfirmed(undefined)}
        onConfirm={() => unconfirmed && saveChanges(unconfirmed.changes)}
      />
      {guard.sheet}
    </FormScreen>
  );
}
