import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  DashedDivider,
  KeyValueRow,
  PaperCard,
  Row,
  ScreenHeader,
  ScrollScreen,
  Stack,
  Text,
} from '../../components';
import { useAppSelector, useGym } from '../../store';
import {
  filterByKind,
  selectPendingMutations,
  selectRejectedMutations,
} from '../../store/offline';
import type { QueuedMutationOf } from '../../store/offline';
import { useFormatters } from '../../utils';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethods';
import { ReceivedAmount } from '../payments/ReceivedAmount';
import { describeRejection } from './describeMutation';

type QueuedPayment = QueuedMutationOf<'payment'>;

/** Returns the payment while it is on this phone only. */
export function useQueuedPayment(paymentId: string): QueuedPayment | undefined {
  return useAppSelector(state =>
    filterByKind(
      [...selectPendingMutations(state), ...selectRejectedMutations(state)],
      'payment',
    ).find(({ request }) => request.id === paymentId),
  );
}

/** Stands in for the receipt until the server has numbered it. */
export function PendingReceiptScreen({
  payment,
}: {
  payment: QueuedPayment;
}): ReactElement {
  const navigation = useNavigation();
  const gym = useGym();
  const { formatDateTime, formatMoney } = useFormatters();
  const { request, member, owner, rejection } = payment;
  const details = {
    Date: formatDateTime(request.paidAt),
    Method: PAYMENT_METHOD_LABELS[request.method],
    Reference: request.externalRef,
    'Collected by': owner.userName,
    Note: request.note,
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title="Receipt" leading="close" />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ReceivedAmount
        icon={rejection ? CircleAlert : Check}
        tone={rejection ? 'danger' : 'accent'}
        amount={request.amount}
        memberName={member.name}
      />
      {rejection && (
        <Banner
          tone="danger"
          message={describeRejection(payment).reason}
          detail="This payment is kept in “Not saved”."
          onPress={() => navigation.navigate('PendingChanges')}
        />
      )}
      <PaperCard>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="heading" color="paperText">
            {gym.name}
          </Text>
          <Text variant="bodyStrong" color="paperTextMuted">
            {rejection ? 'No receipt' : 'Receipt pending'}
          </Text>
        </Row>
        <DashedDivider />
        <Stack gap="sm">
          {Object.entries(details).map(([label, value]) =>
            value ? (
              <KeyValueRow key={label} label={label} value={value} isOnPaper />
            ) : null,
          )}
        </Stack>
        <DashedDivider />
        <KeyValueRow
          label="Paid"
          value={formatMoney(request.amount)}
          isEmphasized
          isOnPaper
        />
      </PaperCard>
      {!rejection && (
        <Text variant="caption" color="textMuted" align="center">
          This payment is safe on this phone. The receipt gets its number, and
          can be shared, once it has synced.
        </Text>
      )}
    </ScrollScreen>
  );
}
