import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useListUsersQuery } from '../../api';
import { Button, DateField, Row, SelectField, Sheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';

/** An empty string leaves that filter off. */
export interface AuditFilters {
  userId: string;
  from: string;
  to: string;
}

export const NO_AUDIT_FILTERS: AuditFilters = { userId: '', from: '', to: '' };

export function AuditFilterSheet({
  form,
  isVisible,
  onClose,
}: SheetVisibilityProps & { form: UseFormReturn<AuditFilters> }): ReactElement {
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const users =
    useListUsersQuery(undefined, { skip: !isVisible }).data?.items ?? [];
  const userOptions = [
    { value: '', label: 'Anyone' },
    ...users.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Filter"
      footer={<Button label="Show entries" onPress={onClose} />}
    >
      <SelectField
        control={control}
        name="userId"
        label="Done by"
        options={userOptions}
      />
      <Row>
        <DateField
          fill
          control={control}
          name="from"
          label="From"
          placeholder="Any date"
          maximumDate={to || undefined}
          isClearable
        />
        <DateField
          fill
          control={control}
          name="to"
          label="To"
          placeholder="Any date"
          minimumDate={from || undefined}
          isClearable
        />
      </Row>
    </Sheet>
  );
}
