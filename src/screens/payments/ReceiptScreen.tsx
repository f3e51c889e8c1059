import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGetReceiptQuery } from '../../api';
import type { Receipt } from '../../api';
import {
  Banner,
  Button,
  CardsSkeleton,
  Figure,
  IconHalo,
  QueryView,
  Row,
  ScreenHeader,
  ScrollScreen,
  Stack,
  Text,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { isPositiveMoney, useFormatters } from '../../utils';
import { ReceiptMenu } from './details/ReceiptMenu';
import { ReceiptCard } from './ReceiptCard';
import { buildReceiptHtml } from './receiptHtml';

export function ReceiptScreen({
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
      <Stack align="center" gap="sm" style={styles.summary}>
        <IconHalo
          icon={Check}
          tone={payment.status === 'refunded' ? 'neutral' : 'accent'}
          size={68}
        />
        <Stack align="center" gap="xxs">
          <Figure variant="display" fitLength={13}>
            {formatMoney(payment.amount)}
          </Figure>
          <Text color="textMuted" align="center">
            received from {memberName}
          </Text>
        </Stack>
      </Stack>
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
      console.warn(`Failed to share receipt ${receipt.receiptNo}`, error);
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

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
