import { zodResolver } from '@hookform/resolvers/zod';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useCancelMembershipMutation,
  usePreviewCancellationQuery,
} from '../../api';
import type { MembershipDetails } from '../../api';
import { FormSheet, IconTile, KeyValueRow, MoneyField } from '../../components';
import {
  isPositiveMoney,
  optionalMoneyInputSchema,
  subtractMoney,
  useFormatters,
} from '../../utils';
import { BalanceRow } from '../payments/BalanceRow';
import { formatBalance } from '../payments/formatBalance';
import { ReasonField, reasonSchema } from '../payments/ReasonField';
import { useSaveOnce } from '../payments/useSaveOnce';
import { getCreditUnit } from './membershipState';
import { PreviewCard } from './PreviewCard';
import { SideEffectRows } from './SideEffectRows';
import { useCreditInput } from './useCreditInput';

export function CancelMembershipSheet({
  membership,
  onClose,
}: {
  membership: MembershipDetails;
  onClose: () => void;
}): ReactElement {
  const formatters = useFormatters();
  const { id, planName } = membership;
  const query = usePreviewCancellationQuery({
    id,
    cancellationPreviewRequest: {},
  });
  const [cancelMembership] = useCancelMembershipMutation();
  const creditInput = useCreditInput(
    query.currentData?.credit,
    getCreditUnit(membership),
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({ creditAmount: creditInput.schema, reason: reasonSchema }),
    ),
    values: { creditAmount: creditInput.defaultText, reason: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const saveOnce = useSaveOnce(form);
  const creditAmount = optionalMoneyInputSchema.safeParse(
    useWatch({ control, name: 'creditAmount' }),
  ).data;

  return (
    <FormSheet
      isDestructive
      title={`Cancel ${planName}`}
      subtitle="Ends now, and cancels its booked classes"
      leading={<IconTile icon={CircleX} tone="danger" />}
      form={form}
      submitLabel={
        creditAmount && isPositiveMoney(creditAmount)
          ? `Cancel and credit ${formatters.formatMoney(creditAmount)}`
          : 'Cancel plan'
      }
      isSubmitDisabled={!query.currentData}
      onSubmit={values =>
        saveOnce(
          () => cancelMembership({ id, membershipCancellationRequest: values }),
          `${planName} cancelled`,
        )
      }
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="creditAmount"
        label="Credit"
        hint={creditInput.hint}
        onNext={() => form.setFocus('reason')}
      />
      <ReasonField control={control} placeholder="Moved away, wrong plan…" />
      <PreviewCard query={query}>
        {preview => (
          <>
            <SideEffectRows {...preview} />
            <KeyValueRow
              label="Balance now"
              value={formatBalance(preview.previousBalance, formatters)}
            />
            {creditAmount && (
              <BalanceRow
                label="Balance after"
                balance={subtractMoney(preview.previousBalance, creditAmount)}
              />
            )}
          </>
        )}
      </PreviewCard>
    </FormSheet>
  );
}
