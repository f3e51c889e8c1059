import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { optionalMoneyInputSchema } from '../../utils';
import { paymentMethodSchema } from '../payments/PaymentMethodFields';

export const saleSchema = paymentMethodSchema.extend({
  planId: z.string(),
  startDate: z.string(),
  discount: optionalMoneyInputSchema,
  amount: optionalMoneyInputSchema,
  isPending: z.boolean(),
});

export type SaleInput = z.input<typeof saleSchema>;
export type SaleValues = z.output<typeof saleSchema>;
export type SaleFormHandle = UseFormReturn<SaleInput, unknown, SaleValues>;
