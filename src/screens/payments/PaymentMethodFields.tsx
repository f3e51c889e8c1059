import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import type { PaymentMethod, PaymentRequest } from '../../api';
import { ChoiceField, TextField } from '../../components';
import { hasExternalRef, PAYMENT_METHOD_OPTIONS } from './paymentMethods';

const MAX_EXTERNAL_REF_LENGTH = 100;

export const paymentMethodSchema = z.object({
  method: z.custom<PaymentMethod>(),
  externalRef: z.string().trim(),
});

type PaymentMethodValues = z.infer<typeof paymentMethodSchema>;

export const DEFAULT_PAYMENT_METHOD_VALUES: PaymentMethodValues = {
  method: 'cash',
  externalRef: '',
};

/** Drops a reference that was typed before the user switched to a method without one. */
export function buildPaymentMethodRequest({
  method,
  externalRef,
}: PaymentMethodValues): Pick<PaymentRequest, 'method' | 'externalRef'> {
  return {
    method,
    externalRef: (hasExternalRef(method) && externalRef) || null,
  };
}

/** Requires a `FormProvider` whose schema extends `paymentMethodSchema`. */
export function PaymentMethodFields(): ReactElement {
  const { control } = useFormContext<PaymentMethodValues>();
  const method = useWatch({ control, name: 'method' });
  return (
    <>
      <ChoiceField
        control={control}
        name="method"
        label="Payment method"
        isLabelHidden
        options={PAYMENT_METHOD_OPTIONS}
      />
      {hasExternalRef(method) && (
        <TextField
          control={control}
          name="externalRef"
          label="Reference"
          isLabelHidden
          placeholder="Reference (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_EXTERNAL_REF_LENGTH}
        />
      )}
    </>
  );
}
