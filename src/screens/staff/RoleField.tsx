import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { Field, RadioCard, Stack } from '../../components';
import { ROLE_LABELS } from '../../navigation/roles';
import type { UserFormValues } from './userFormSchema';

const ROLE_OPTIONS = [
  { role: 'staff', description: 'Members, payments, check-in and classes' },
  { role: 'trainer', description: 'Their own classes and rosters, no money' },
  { role: 'admin', description: 'Everything, at every branch' },
] as const;

export function RoleField({
  control,
}: {
  control: Control<UserFormValues>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'role' });
  return (
    <Field label="Role" errorMessage={fieldState.error?.message}>
      <Stack role="radiogroup" aria-label="Role" gap="sm">
        {ROLE_OPTIONS.map(({ role, description }) => (
          <RadioCard
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            isSelected={field.value === role}
            onPress={() => field.onChange(role)}
          />
        ))}
      </Stack>
    </Field>
  );
}
