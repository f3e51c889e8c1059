import { zodResolver } from '@hookform/resolvers/zod';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage, useCreateClosureMutation } from '../../../api';
import {
  Button,
  ConfirmSheet,
  DateField,
  FieldRow,
  FormScreen,
  IconHalo,
  ListGroup,
  ScreenHeader,
  SectionLabel,
  SwitchField,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useBranches, useSelectedBranch } from '../../../store';
import { createUuid, MAX_NOTE_LENGTH, useFormatters } from '../../../utils';
import { BranchField } from '../../branches/BranchField';
import { closureFormSchema, countClosedDays } from './closureFormSchema';
import type { ClosureFormOutput } from './closureFormSchema';
import { ClosurePreviewCard } from './ClosurePreviewCard';

export function ClosureFormScreen({
  navigation,
}: RootScreenProps<'ClosureForm'>): ReactElement {
  const toast = useToast();
  const { getToday, formatDateRange } = useFormatters();
  const branches = useBranches();
  const [id] = useState(createUuid);
  const [createClosure, result] = useCreateClosureMutation();
  const [valuesToConfirm, setValuesToConfirm] = useState<ClosureFormOutput>();
  const form = useForm({
    resolver: zodResolver(closureFormSchema),
    defaultValues: {
      branchId: useSelectedBranch().id,
      startDate: '',
      endDate: '',
      reason: '',
      extendsPlans: false,
    },
  });
  const { control } = form;
  const guard = useDiscardGuard(form.formState.isDirty);
  const [branchId, startDate, endDate, extendsPlans] = useWatch({
    control,
    name: ['branchId', 'startDate', 'endDate', 'extendsPlans'],
  });
  const period = { branchId, startDate, endDate: endDate || startDate };
  const branchName = branches.find(branch => branch.id === branchId)?.name;

  async function closeBranch(values: ClosureFormOutput): Promise<void> {
    const { data } = await createClosure({ closureRequest: { ...values, id } });
    if (data) {
      setValuesToConfirm(undefined);
      toast.showSuccess('Closure saved');
    }
  }

  function handleSheetHidden(): void {
    if (result.isSuccess) {
      guard.allowLeave();
      navigation.goBack();
    } else {
      result.reset();
    }
  }

  return (
    <FormScreen
      header={<ScreenHeader title="Close a branch" leading="close" />}
      footer={
        <Button
          label={`Close ${branchName}`}
          onPress={form.handleSubmit(values => setValuesToConfirm(values))}
        />
      }
    >
      <BranchField control={control} name="branchId" />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label="First day"
          placeholder="Choose"
          minimumDate={getToday()}
        />
        <DateField
          control={control}
          name="endDate"
          label="Last day"
          placeholder="Same day"
          initialValue={startDate || undefined}
          minimumDate={startDate || getToday()}
        />
      </FieldRow>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Public holiday"
        maxLength={MAX_NOTE_LENGTH}
        hint="Members see this on the schedule."
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="extendsPlans"
          label="Extend plans"
          hint="Members of this branch get the closed days added to their plan."
        />
      </ListGroup>
      {countClosedDays(startDate, period.endDate) > 0 && (
        <>
          <SectionLabel title="What happens" />
          <ClosurePreviewCard period={period} extendsPlans={extendsPlans} />
        </>
      )}
      <ConfirmSheet
        isVisible={valuesToConfirm !== undefined}
        onClose={() => setValuesToConfirm(undefined)}
        onHidden={handleSheetHidden}
        illustration={<IconHalo icon={CalendarOff} tone="warning" size={56} />}
        title={`Close ${branchName}?`}
        message={
          valuesToConfirm &&
          `${formatDateRange(startDate, period.endDate)}. Cancelled bookings don’t come back if you reopen.`
        }
        confirmLabel="Close branch"
        cancelLabel="Go back"
        isDestructive
        isLoading={result.isLoading}
        errorMessage={result.error && getErrorMessage(result.error)}
        onConfirm={() => valuesToConfirm && closeBranch(valuesToConfirm)}
      >
        <ClosurePreviewCard period={period} extendsPlans={extendsPlans} />
      </ConfirmSheet>
      {guard.sheet}
    </FormScreen>
  );
}
