import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import type { User } from '../../api';
import {
  Button,
  DateField,
  FieldRow,
  SelectField,
  Sheet,
} from '../../components';
import type { SheetVisibilityProps } from '../../components';

/** An empty string leaves that filter off. */
export interface AuditFilters {
  userId: string;
  from: string;
  to: string;
}

export const NO_AUDIT_FILTERS: AuditFilters = { userId: '', from: '', to: '' };

interface AuditFilterSheetProps extends SheetVisibilityProps {
  form: UseFormReturn<AuditFilters>;
  users: readonly User[];
}

export function AuditFilterSheet({
  form,
  users,
  isVisible,
  onClose,
}: AuditFilterSheetProps): ReactElement {
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const userOptions = [
    { value: '', label: 'Anyone' },
    ...users.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Filter the log"
      footer={<Button label="Show entries" onPress={onClose} />}
    >
      <SelectField
        control={control}
        name="userId"
        label="Done by"
        options={userOptions}
      />
      <FieldRow>
        <DateField
          control={control}
          name="from"
          label="From"
          placeholder="Any day"
          maximumDate={to || undefined}
          isClearable
        />
        <DateField
          control={control}
          name="to"
          label="To"
          placeholder="Any day"
          minimumDate={from || undefined}
          isClearable
        />
      </FieldRow>
    </Sheet>
  );
}
