import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useAppSelector } from '../../store';
import { selectPendingMutations } from '../../store/offline';
import { formatCount } from '../../utils';

/** Warns before a sign-out. Renders nothing when the offline queue is empty. */
export function UnsentChangesBanner(): ReactElement | null {
  const pendingCount = useAppSelector(selectPendingMutations).length;
  if (pendingCount === 0) {
    return null;
  }
  return (
    <Banner
      message={`${formatCount(pendingCount, 'change')} not sent yet`}
      detail="They stay on this phone until you sign in again, or a colleague records them. Signing in needs a connection."
    />
  );
}
