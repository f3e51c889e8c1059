import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  isConnectionError,
  useLazyPreviewCheckInTokenQuery,
} from '../../api';
import { useServices } from '../../services';
import type { CheckInCandidate } from '../attendance/checkInCandidate';
import { useCheckIn } from '../attendance/useCheckIn';

const TOKEN_PATTERN = /^frontrack:[\w-]{1,64}$/;
// The camera reports a code on every frame. It counts again once it has been out of view this long.
const RESCAN_INTERVAL_MS = 3000;

export type ScanResult =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; title: string; message: string }
  | {
      status: 'checkingIn' | 'checkedIn' | 'refused';
      candidate: CheckInCandidate;
    };

interface PassScan {
  result: ScanResult;
  handleScan: (text: string) => Promise<void>;
  /** Render this anywhere in the screen. */
  refusalSheet: ReactElement | null;
}

const FOREIGN_CODE: ScanResult = {
  status: 'failed',
  title: 'Not a member’s pass',
  message: 'Ask them to open Frontrack and tap Show my pass.',
};

function describeFailure(error: unknown): ScanResult {
  if (hasErrorCode(error, 'not_found')) {
    return {
      status: 'failed',
      title: 'This pass isn’t valid',
      message: 'It was replaced, or it belongs to another gym.',
    };
  }
  return {
    status: 'failed',
    title: 'Couldn’t check this pass',
    message: isConnectionError(error)
      ? 'Passes need a connection. Find the member by name instead.'
      : getErrorMessage(error),
  };
}

/** Checks in the holder of each scanned pass, one at a time. */
export function usePassScan(): PassScan {
  const { haptics } = useServices();
  const [previewToken] = useLazyPreviewCheckInTokenQuery();
  const [result, setResult] = useState<ScanResult>({ status: 'idle' });
  const lastScan = useRef({ text: '', timeMs: 0 });
  const isBusy = useRef(false);
  const { checkIn, refusalSheet } = useCheckIn(
    () =>
      setResult(current =>
        'candidate' in current ? { ...current, status: 'checkedIn' } : current,
      ),
    () => setResult({ status: 'idle' }),
  );

  function showFailure(failure: ScanResult): void {
    haptics.trigger('error');
    setResult(failure);
  }

  async function checkInHolder(token: string): Promise<void> {
    setResult({ status: 'loading' });
    const { data, error } = await previewToken({ checkInTokenBody: { token } });
    if (error || !data) {
      return showFailure(describeFailure(error));
    }
    const candidate = { ...(data.member ?? data.visitor), checkInToken: token };
    setResult({ status: 'checkingIn', candidate });
    await checkIn(candidate);
    setResult(current =>
      current.status === 'checkingIn'
        ? { status: 'refused', candidate }
        : current,
    );
  }

  async function handleScan(text: string): Promise<void> {
    const previous = lastScan.current;
    const timeMs = Date.now();
    if (
      text === previous.text &&
      timeMs - previous.timeMs < RESCAN_INTERVAL_MS
    ) {
      lastScan.current = { text, timeMs };
      return;
    }
    if (isBusy.current || refusalSheet) {
      return;
    }
    lastScan.current = { text, timeMs };
    if (!TOKEN_PATTERN.test(text)) {
      return showFailure(FOREIGN_CODE);
    }
    isBusy.current = true;
    await checkInHolder(text).finally(() => {
      isBusy.current = false;
    });
  }

  return { result, handleScan, refusalSheet };
}
