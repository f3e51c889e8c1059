import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useAddAdjustmentMutation } from '../../api';
import type { AdjustmentKind, Member } from '../../api';
import {
  AmountField,
  DateField,
  FormSheet,
  SelectField,
} from '../../components';
import { useCurrentUser } from '../../store';
import {
  addMoney,
  clampMoneyToZero,
  compareMoney,
  negateMoney,
  parseMoneyInput,
  positiveMoneyInputSchema,
  useFormatters,
} from '../../utils';
import type { Money } from '../../utils';
import { MemberAvatar } from '../members/MemberAvatar';
import { formatBalance } from '../payments/formatBalance';
import { ReasonField, reasonSchema } from '../payments/ReasonField';
import { useSaveOnce } from '../payments/useSaveOnce';

interface AdjustmentType {
  label: string;
  description: string;
  kind: AdjustmentKind;
  /** Only an admin may add a credit. */
  isCredit: boolean;
}

const ADJUSTMENT_TYPES: readonly AdjustmentType[] = [
  {
    label: 'Joining fee',
    description: 'Charged once, on joining',
    kind: 'joining_fee',
    isCredit: false,
  },
  {
    label: 'Opening balance',
    description: 'Owed from before Frontrack',
    kind: 'opening_balance',
    isCredit: false,
  },
  {
    label: 'Other charge',
    description: 'A locker, a lost card…',
    kind: 'other',
    isCredit: false,
  },
  {
    label: 'Write off',
    description: 'Dues you will not collect',
    kind: 'write_off',
    isCredit: true,
  },
  {
    label: 'Credit',
    description: 'Goodwill, or undoing a wrong charge',
    kind: 'other',
    isCredit: true,
  },
];

const adjustmentSchema = z.object({
  type: z.custom<number>(),
  amount: positiveMoneyInputSchema,
  date: z.string(),
  reason: reasonSchema,
});

export function AdjustmentSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactElement {
  const formatters = useFormatters();
  const { formatMoney, getToday } = formatters;
  const isAdmin = useCurrentUser().role === 'admin';
  const [addAdjustment] = useAddAdjustmentMutation();
  // Fixed while the sheet is open: after a lost response, the retry must still be valid.
  const [balance] = useState(member.balance);
  const types = ADJUSTMENT_TYPES.filter(type => isAdmin || !type.isCredit);
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { type: 0, amount: '', date: getToday(), reason: '' },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const { kind, isCredit } = types[useWatch({ control, name: 'type' })];
  const typedAmount = parseMoneyInput(useWatch({ control, name: 'amount' }));
  const applySign = (amount: Money): Money =>
    isCredit ? negateMoney(amount) : amount;
  const verb = isCredit ? 'Credit' : 'Charge';

  async function saveAdjustment({
    amount,
    date,
    reason,
  }: z.output<typeof adjustmentSchema>): Promise<boolean> {
    if (kind === 'write_off' && compareMoney(amount, balance) > 0) {
      form.setError('amount', {
        message: `Only ${formatMoney(clampMoneyToZero(balance))} is due.`,
      });
      return false;
    }
    const request = {
      memberId: member.id,
      kind,
      amount: applySign(amount),
      date: isCredit ? null : date,
      reason,
    };
    return saveOnce(
      id => addAdjustment({ adjustmentRequest: { id, ...request } }),
      'Balance adjusted',
    );
  }

  return (
    <FormSheet
      title="Adjust balance"
      subtitle={member.name}
      leading={<MemberAvatar member={member} />}
      form={form}
      submitLabel={typedAmount ? `${verb} ${formatMoney(typedAmount)}` : verb}
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={
          typedAmount
            ? `Balance becomes ${formatBalance(addMoney(balance, applySign(typedAmount)), formatters)}`
            : `Balance is ${formatBalance(balance, formatters)}`
        }
      />
      <SelectField
        control={control}
        name="type"
        label="Type"
        options={types.map(({ label, description }, value) => ({
          value,
          label,
          description,
        }))}
      />
      {!isCredit && (
        <DateField
          control={control}
          name="date"
          label="Due from"
          maximumDate={getToday()}
        />
      )}
      <ReasonField control={control} placeholder="Shown on the statement" />
    </FormSheet>
  );
}
