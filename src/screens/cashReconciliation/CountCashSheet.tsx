import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCreateCashReconciliationMutation } from '../../api';
import type { DailyRevenue } from '../../api';
import {
  AmountField,
  Card,
  FormSheet,
  KeyValueRow,
  MoneyField,
  TextField,
} from '../../components';
import { useSelectedBranch } from '../../store';
import {
  addMoney,
  formatMoneyInput,
  joinDetails,
  MAX_NOTE_LENGTH,
  moneyInputSchema,
  optionalMoneyInputSchema,
  parseMoneyInput,
  useFormatters,
  ZERO_MONEY,
} from '../../utils';
import { useSaveOnce } from '../payments/useSaveOnce';
import { describeDifference } from './describeDifference';

const countSchema = z.object({
  countedCash: moneyInputSchema,
  openingCash: optionalMoneyInputSchema,
  note: z.string().trim(),
});

export function CountCashSheet({
  day,
  onClose,
}: {
  day: DailyRevenue;
  onClose: () => void;
}): ReactElement {
  const branch = useSelectedBranch();
  const formatters = useFormatters();
  const [createReconciliation] = useCreateCashReconciliationMutation();
  const form = useForm({
    resolver: zodResolver(countSchema),
    defaultValues: {
      countedCash: '',
      openingCash: formatMoneyInput(day.lastOpeningCash),
      note: '',
    },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const countedCash = parseMoneyInput(
    useWatch({ control, name: 'countedCash' }),
  );
  const openingCash = parseMoneyInput(
    useWatch({ control, name: 'openingCash' }),
  );
  const expectedCash = addMoney(openingCash ?? ZERO_MONEY, day.cashTotal);

  return (
    <FormSheet
      form={form}
      title="Count the cash"
      subtitle={joinDetails(
        formatters.formatRelativeDate(day.date),
        branch.name,
      )}
      submitLabel={
        day.reconciliations.length > 0 ? 'Save new count' : 'Close the day'
      }
      onClose={onClose}
      onSubmit={({ note, ...amounts }) =>
        saveOnce(
          id =>
            createReconciliation({
              cashReconciliationRequest: {
                id,
                branchId: branch.id,
                date: day.date,
                note: note || null,
                ...amounts,
              },
            }),
          'Day closed',
        )
      }
    >
      <AmountField
        control={control}
        name="countedCash"
        label="Counted cash"
        autoFocus
        hint={
          countedCash
            ? describeDifference({ countedCash, expectedCash }, formatters)
                .label
            : 'Enter all the cash in the drawer'
        }
      />
      <Card>
        <KeyValueRow
          label="Cash taken"
          value={formatters.formatMoney(day.cashTotal)}
        />
        <KeyValueRow
          label="Expected in drawer"
          value={formatters.formatMoney(expectedCash)}
        />
      </Card>
      <MoneyField
        control={control}
        name="openingCash"
        label="Opening cash"
        hint="What the drawer held before the first payment"
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
