import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  DashedDivider,
  KeyValueList,
  KeyValueRow,
  PaperCard,
  Row,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../../components';
import { useGym } from '../../store';
import type { QueuedMutationOf } from '../../store/offline';
import { useFormatters } from '../../utils';
import { PAYMENT_METHOD_LABELS } from '../payments/paymentMethods';
import { ReceivedAmount } from '../payments/ReceivedAmount';
import { describeRejection } from './describeMutation';

/** Stands in for the receipt until the server has numbered it. */
export function PendingReceiptScreen({
  payment,
}: {
  payment: QueuedMutationOf<'payment'>;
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
        <KeyValueList values={details} isOnPaper />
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
