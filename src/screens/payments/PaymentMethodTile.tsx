import type { ReactElement } from 'react';
import type { PaymentMethod } from '../../api';
import { IconTile } from '../../components';
import { PAYMENT_METHOD_ICONS, PAYMENT_METHOD_TONES } from './paymentMethods';

export function PaymentMethodTile({
  method,
}: {
  method: PaymentMethod;
}): ReactElement {
  return (
    <IconTile
      icon={PAYMENT_METHOD_ICONS[method]}
      tone={PAYMENT_METHOD_TONES[method]}
    />
  );
}
