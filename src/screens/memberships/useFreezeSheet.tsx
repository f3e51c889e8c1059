import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Freeze, MembershipDetails } from '../../api';
import { FreezeSheet } from './FreezeSheet';
import { UnfreezeSheet } from './UnfreezeSheet';

interface FreezeSheetHandle {
  /** Freezes a membership, or ends a freeze. */
  openSheet: (target: MembershipDetails | Freeze) => void;
  sheet: ReactElement | null;
}

/** The target is held in state, so that a refetch cannot close or alter the open sheet. */
export function useFreezeSheet(): FreezeSheetHandle {
  const [target, setTarget] = useState<MembershipDetails | Freeze | null>(null);
  const closeSheet = (): void => setTarget(null);
  return {
    openSheet: setTarget,
    sheet:
      target &&
      ('membershipId' in target ? (
        <UnfreezeSheet freeze={target} onClose={closeSheet} />
      ) : (
        <FreezeSheet membership={target} onClose={closeSheet} />
      )),
  };
}
