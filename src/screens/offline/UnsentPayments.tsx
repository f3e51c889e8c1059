import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Banner, Text } from '../../components';
import { useAppSelector } from '../../store';
import {
  filterByKind,
  selectPendingMutations,
  selectRejectedMutations,
} from '../../store/offline';
import { addMoney, useFormatters } from '../../utils';
import type { Money } from '../../utils';

interface MemberProps {
  memberId: string;
  /** A payment to leave out. */
  exceptId?: string;
}

/** Returns the sum of the member's payments in a list of the queue, or null when it has none. */
function useUnsentAmount(
  selectMutations: typeof selectPendingMutations,
  { memberId, exceptId }: MemberProps,
): Money | null {
  return useAppSelector(state => {
    const amounts = filterByKind(selectMutations(state), 'payment')
      .filter(({ request }) => request.memberId === memberId)
      .filter(({ request }) => !request.isPending && request.id !== exceptId)
      .map(({ request }) => request.amount);
    return amounts.length > 0 ? addMoney(...amounts) : null;
  });
}

/** Inline text for a row's subtitle: ` · $40 pending`. */
export function PendingAmount(props: MemberProps): ReactElement | null {
  const { formatShortMoney } = useFormatters();
  const amount = useUnsentAmount(selectPendingMutations, props);
  return amount === null ? null : (
    <>
      {' · '}
      <Text color="warning">{`${formatShortMoney(amount)}\u00a0pending`}</Text>
    </>
  );
}

/** Warns of money that was collected on this phone but is not on the server. */
export function UnsentPaymentsBanner({
  isServerBalance = false,
  ...props
}: MemberProps & {
  /** True when the screen shows the server's balance, without the queued payments. */
  isServerBalance?: boolean;
}): ReactElement {
  const { formatMoney } = useFormatters();
  const pendingAmount = useUnsentAmount(selectPendingMutations, props);
  const rejectedAmount = useUnsentAmount(selectRejectedMutations, props);
  return (
    <>
      {pendingAmount && (
        <Banner
          icon={CloudUpload}
          message={`${formatMoney(pendingAmount)} collected, waiting to sync`}
          detail={
            isServerBalance
              ? 'The amounts below don’t count it yet. Don’t collect it again.'
              : 'The balance already counts it.'
          }
        />
      )}
      {rejectedAmount && (
        <Banner
          tone="danger"
          message={`${formatMoney(rejectedAmount)} collected but not saved`}
          detail="Record it from “Not saved” instead of collecting it again."
        />
      )}
    </>
  );
}
