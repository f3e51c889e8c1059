import type { ReactElement } from 'react';
import type { PaymentDetails, PaymentStatus } from '../../../api';
import {
  Card,
  DataCard,
  Figure,
  KeyValueList,
  Pill,
  Row,
  Stack,
  Text,
} from '../../../components';
import { isPositiveMoney, useFormatters } from '../../../utils';
import { PAYMENT_METHOD_LABELS } from '../paymentMethods';
import { describePaymentStatus } from '../paymentStatus';

const STATUS_NOTES: Partial<Record<PaymentStatus, string>> = {
  pending: 'Counts, and gets its receipt, on the day it arrives.',
  failed: 'The money never arrived, so it does not count.',
};

export function PaymentSummary({
  details,
}: {
  details: PaymentDetails;
}): ReactElement {
  const { formatMoney, formatDateTime } = useFormatters();
  const { payment } = details;
  const note = isPositiveMoney(payment.refundedAmount)
    ? `${formatMoney(payment.refundedAmount)} refunded`
    : STATUS_NOTES[payment.status];
  const facts = {
    Date: formatDateTime(payment.paidAt),
    Receipt: payment.receiptNo,
    Plan: details.planName,
    Reference: payment.externalRef,
    'Collected by': details.collectorName,
    Branch: details.branchName,
    Note: payment.note,
  };
  return (
    <>
      <DataCard>
        <Stack gap="xs">
          <Row justify="space-between">
            <Text variant="overline" color="textMuted">
              {PAYMENT_METHOD_LABELS[payment.method]}
            </Text>
            <Pill
              {...(describePaymentStatus(payment) ?? {
                label: 'Paid',
                tone: 'accent',
              })}
            />
          </Row>
          <Figure variant="display" fitLength={12}>
            {formatMoney(payment.amount)}
          </Figure>
          <Text color="textSoft">from {payment.memberName}</Text>
          {note && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
        </Stack>
      </DataCard>
      <Card>
        <KeyValueList values={facts} />
      </Card>
    </>
  );
}
