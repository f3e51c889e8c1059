import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { omitPlaceholder, useGetGymSettingsQuery } from '../../api';
import type { GymSettings, GymSettingsRequest } from '../../api';
import {
  FieldRow,
  Figure,
  HeroCard,
  NumberField,
  QueryScreen,
  ScreenHeader,
  SectionLabel,
  Text,
  TextField,
} from '../../components';
import {
  allowBlankInput,
  compareMoney,
  createIntegerInputSchema,
  createParsedInputSchema,
  createTextInputSchema,
  formatMoneyInput,
  MAX_NAME_LENGTH,
  parseMoneyInput,
} from '../../utils';
import { SettingsForm } from './SettingsForm';
import type { Confirmation } from './SettingsForm';

const TITLE = 'Receipts and tax';
const MAX_RECEIPT_NUMBER = 999_999_999;
const RECEIPT_NUMBER_DIGITS = 6;

const taxRateSchema = createParsedInputSchema(text => {
  const rate = parseMoneyInput(text);
  return rate !== null && compareMoney(rate, '100.00') <= 0 ? rate : null;
}, 'Enter a rate from 0 to 100, like 5 or 8.25.');

const receiptSchema = z.object({
  receiptPrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,10}$/, 'Use 1 to 10 letters or digits.'),
  nextReceiptNumber: createIntegerInputSchema(1, MAX_RECEIPT_NUMBER),
  taxRate: allowBlankInput(taxRateSchema),
  taxId: allowBlankInput(createTextInputSchema(MAX_NAME_LENGTH)),
});

export function ReceiptSettingsScreen(): ReactElement {
  // Every payment moves the next number, so a cached one may be out of date.
  const query = omitPlaceholder(
    useGetGymSettingsQuery(undefined, {
      refetchOnMountOrArgChange: true,
    }),
  );
  return (
    <QueryScreen query={query} header={<ScreenHeader title={TITLE} />}>
      {settings => <ReceiptSettingsForm {...settings} />}
    </QueryScreen>
  );
}

function ReceiptSettingsForm({
  gym,
  nextReceiptNumber,
}: GymSettings): ReactElement {
  const form = useForm({
    resolver: zodResolver(receiptSchema),
    values: {
      receiptPrefix: gym.receiptPrefix,
      nextReceiptNumber: String(nextReceiptNumber),
      taxRate: gym.taxRate === null ? '' : formatMoneyInput(gym.taxRate),
      taxId: gym.taxId ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [prefix, number] = useWatch({
    control,
    name: ['receiptPrefix', 'nextReceiptNumber'],
  });
  const receiptNo = `${prefix.trim().toUpperCase()}-${number.trim().padStart(RECEIPT_NUMBER_DIGITS, '0')}`;

  function getConfirmation(
    changes: GymSettingsRequest,
  ): Confirmation | undefined {
    if ((changes.nextReceiptNumber ?? 0) <= nextReceiptNumber) {
      return undefined;
    }
    return {
      title: `Skip to ${receiptNo}?`,
      message:
        'The numbers in between will never be used. This can’t be undone.',
      confirmLabel: 'Raise the number',
    };
  }

  return (
    <SettingsForm
      title={TITLE}
      form={form}
      fieldMessages={{ nextReceiptNumber: 'The number can only go up.' }}
      getConfirmation={getConfirmation}
    >
      <HeroCard>
        <Text variant="overline" color="accent">
          Next receipt
        </Text>
        <Figure variant="figure" fitLength={14}>
          {receiptNo}
        </Figure>
        <Text variant="caption" color="textSoft">
          Receipts already issued never change.
        </Text>
      </HeroCard>
      <FieldRow>
        <TextField
          control={control}
          name="receiptPrefix"
          label="Prefix"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={10}
          onNext={() => form.setFocus('nextReceiptNumber')}
        />
        <NumberField
          control={control}
          name="nextReceiptNumber"
          label="Next number"
          maxLength={9}
          onNext={() => form.setFocus('taxRate')}
        />
      </FieldRow>
      <SectionLabel title="Tax" />
      <NumberField
        control={control}
        name="taxRate"
        label="Tax rate"
        unit="%"
        keyboardType="decimal-pad"
        placeholder="No tax"
        hint="Your prices include tax. Receipts show its share."
        onNext={() => form.setFocus('taxId')}
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        placeholder="Optional"
        hint="Such as a VAT, GST or EIN number."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={100}
      />
    </SettingsForm>
  );
}
