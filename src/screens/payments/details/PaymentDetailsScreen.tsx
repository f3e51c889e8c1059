import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { omitPlaceholder, useGetPaymentDetailsQuery } from '../../../api';
import type { PaymentDetails, Refund } from '../../../api';
import {
  Banner,
  Button,
  CardsSkeleton,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
} from '../../../components';
import { DESK_ROLES } from '../../../navigation/roles';
import type { RootScreenProps } from '../../../navigation/types';
import { useCurrentUser } from '../../../store';
import { useFormatters } from '../../../utils';
import { PaymentSummary } from './PaymentSummary';
import { PendingPaymentButtons } from './PendingPaymentButtons';
import { usePaymentActions } from './usePaymentActions';

export function PaymentDetailsScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentDetails'>): ReactElement {
  const { paymentId } = route.params;
  const isDesk = DESK_ROLES.includes(useCurrentUser().role);
  const query = useGetPaymentDetailsQuery({ id: paymentId });
  const payment = query.currentData?.payment;
  const { actions, sheet } = usePaymentActions(
    omitPlaceholder(query).currentData,
  );
  const openPayment = (id: string): void =>
    navigation.push('PaymentDetails', { paymentId: id });

  function renderFooter(): ReactElement | undefined {
    if (payment?.receiptNo) {
      return (
        <Button
          label="View receipt"
          icon={ReceiptText}
          onPress={() => navigation.navigate('Receipt', { paymentId })}
        />
      );
    }
    return isDesk && payment?.status === 'pending' ? (
      <PendingPaymentButtons payment={payment} />
    ) : undefined;
  }

  function renderDetails(details: PaymentDetails): ReactElement {
    const { correctedPaymentId, refunds } = details;
    return (
      <>
        {correctedPaymentId && (
          <Banner
            tone="info"
            icon={PencilLine}
            message="Corrects an earlier payment"
            actionLabel="View"
            onPress={() => openPayment(correctedPaymentId)}
          />
        )}
        <PaymentSummary details={details} />
        {refunds.length > 0 && (
          <>
            <SectionLabel title="Refunds" />
            <ListGroup>
              {refunds.map(refund => (
                <RefundRow
                  key={refund.id}
                  refund={refund}
                  onOpenPayment={openPayment}
                />
              ))}
            </ListGroup>
          </>
        )}
        {actions.length > 0 && (
          <ListGroup>
            {actions.map(
              ({ label, description, icon, isDestructive, onPress }) => (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={description}
                  leading={
                    <IconTile
                      icon={icon}
                      tone={isDestructive ? 'danger' : 'accent'}
                    />
                  }
                  onPress={onPress}
                />
              ),
            )}
          </ListGroup>
        )}
      </>
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Payment"
          actions={
            isDesk &&
            payment && (
              <IconButton
                icon={UserRound}
                label="Open member"
                onPress={() =>
                  navigation.navigate('MemberProfile', {
                    memberId: payment.memberId,
                  })
                }
              />
            )
          }
        />
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={<CardsSkeleton heights={[130, 190, 130]} />}
      >
        {renderDetails}
      </QueryView>
      {sheet}
    </ScrollScreen>
  );
}

function RefundRow({
  refund,
  onOpenPayment,
}: {
  refund: Refund;
  onOpenPayment: (paymentId: string) => void;
}): ReactElement {
  const { formatMoney, formatDateTime } = useFormatters();
  const { reason, replacementPaymentId } = refund;
  const byline = `By ${refund.userName} on ${formatDateTime(refund.refundedAt)}`;
  return (
    <ListRow
      title={
        replacementPaymentId
          ? 'Replaced by a correction'
          : `${formatMoney(refund.amount)} refunded`
      }
      subtitle={reason === null ? byline : `${reason}\n${byline}`}
      subtitleLineCount={0}
      leading={
        <IconTile
          icon={replacementPaymentId ? PencilLine : Undo2}
          tone="warning"
        />
      }
      onPress={
        replacementPaymentId
          ? () => onOpenPayment(replacementPaymentId)
          : undefined
      }
    />
  );
}
