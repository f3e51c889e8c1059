import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { PaymentMethod } from '../../api';
import { ListGroup, SwitchField } from '../../components';
import { hasExternalRef } from './paymentMethods';

interface PendingPaymentValues {
  method: PaymentMethod;
  isPending: boolean;
}

/** Ignores a switch that was turned on before the user chose cash or card. */
export function isPendingPayment({
  method,
  isPending,
}: PendingPaymentValues): boolean {
  return isPending && hasExternalRef(method);
}

/** Requires a `FormProvider` with `PendingPaymentValues`. Renders nothing for cash or card. */
export function PendingPaymentSwitch(): ReactElement | null {
  const { control } = useFormContext<PendingPaymentValues>();
  const method = useWatch({ control, name: 'method' });
  return hasExternalRef(method) ? (
    <ListGroup>
      <SwitchField
        control={control}
        name="isPending"
        label="Not arrived yet"
        hint="Counts once confirmed"
      />
    </ListGroup>
  ) : null;
}
