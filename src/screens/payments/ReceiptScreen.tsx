import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useGetReceiptQuery } from '../../api';
import type { Receipt } from '../../api';
import {
  Banner,
  Button,
  CardsSkeleton,
  QueryView,
  Row,
  ScreenHeader,
  ScrollScreen,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { reportError, useServices } from '../../services';
import { isPositiveMoney, useFormatters } from '../../utils';
import { useQueuedPayment } from '../offline/useQueuedPayment';
import { ReceiptMenu } from './details/ReceiptMenu';
import { PendingReceiptScreen } from '../offline/PendingReceiptScreen';
import { ReceiptCard } from './ReceiptCard';
import { buildReceiptHtml } from './receiptHtml';
import { ReceivedAmount } from './ReceivedAmount';

export function ReceiptScreen(props: RootScreenProps<'Receipt'>): ReactElement {
  const queuedPayment = useQueuedPayment(props.route.params.paymentId);
  return queuedPayment ? (
    <PendingReceiptScreen payment={queuedPayment} />
  ) : (
    <SavedReceiptScreen {...props} />
  );
}

function SavedReceiptScreen({
  navigation,
  route,
}: RootScreenProps<'Receipt'>): ReactElement {
  const query = useGetReceiptQuery({ id: route.params.paymentId });
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Receipt"
          leading="close"
          actions={
            query.currentData && (
              <ReceiptMenu paymentId={route.params.paymentId} />
            )
          }
        />
      }
      footer={
        <Row>
          <Button
            fill
            label="Done"
            variant="secondary"
            onPress={navigation.goBack}
          />
          {query.currentData && (
            <ShareReceiptButton receipt={query.currentData} />
          )}
        </Row>
      }
    >
      <QueryView
        query={query}
        skeleton={<CardsSkeleton heights={[150, 320]} />}
      >
        {receipt => (
          <>
            <ReceiptSummary receipt={receipt} />
            <ReceiptCard receipt={receipt} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function ReceiptSummary({
  receipt: { payment, memberName },
}: {
  receipt: Receipt;
}): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
      <ReceivedAmount
        icon={Check}
        tone={payment.status === 'refunded' ? 'neutral' : 'accent'}
        amount={payment.amount}
        memberName={memberName}
      />
      {isPositiveMoney(payment.refundedAmount) && (
        <Banner
          icon={Undo2}
          message={`${formatMoney(payment.refundedAmount)} of this payment was refunded`}
        />
      )}
    </>
  );
}

function ShareReceiptButton({ receipt }: { receipt: Receipt }): ReactElement {
  const { pdfRenderer, fileSharing } = useServices();
  const formatters = useFormatters();
  const toast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareReceipt(): Promise<void> {
    setIsSharing(true);
    try {
      const html = buildReceiptHtml(receipt, formatters);
      const file = await pdfRenderer.renderPdf({
        html,
        baseName: `Receipt-${receipt.receiptNo}`,
      });
      await fileSharing.shareFile(file);
    } catch (error) {
      reportError('Cannot share a receipt', error);
      toast.showError('We couldn’t share the receipt. Try again.');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Button
      fill
      label="Share PDF"
      icon={Share2}
      isLoading={isSharing}
      onPress={shareReceipt}
    />
  );
}
