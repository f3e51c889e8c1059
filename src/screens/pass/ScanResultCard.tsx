import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import {
  Card,
  CardsSkeleton,
  EmptyState,
  Pill,
  Row,
  Stack,
  Text,
} from '../../components';
import type { PillProps } from '../../components';
import { isVisitor } from '../attendance/checkInCandidate';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberPlanLine } from '../members/MemberPlanLine';
import type { ScanResult } from './usePassScan';

const OUTCOMES = {
  checkingIn: { label: 'Checking in…', tone: 'neutral' },
  checkedIn: { label: 'Checked in', tone: 'accent', icon: Check },
  refused: { label: 'Not checked in', tone: 'danger', icon: X },
} satisfies Record<string, PillProps>;

export function ScanResultCard({
  result,
}: {
  result: ScanResult;
}): ReactElement {
  if (result.status === 'failed') {
    return (
      <Card tone="danger">
        <EmptyState
          isCompact
          icon={X}
          tone="danger"
          title={result.title}
          message={result.message}
        />
      </Card>
    );
  }
  if (!('candidate' in result)) {
    return result.status === 'loading' ? (
      <CardsSkeleton heights={[140]} />
    ) : (
      <EmptyState
        isCompact
        icon={QrCode}
        title="Point the camera at a pass"
        message="Members are checked in as you scan."
      />
    );
  }

  const { candidate } = result;
  const outcome = OUTCOMES[result.status];
  return (
    <Card tone={outcome.tone}>
      <Row gap="base" aria-live="polite">
        <MemberAvatar member={candidate} size={96} />
        <Stack fill gap="xs" align="flex-start">
          <Pill {...outcome} />
          <Text variant="subtitle">{candidate.name}</Text>
          <Text variant="caption" color="textMuted">
            {isVisitor(candidate) ? (
              'Visiting from another branch'
            ) : (
              <MemberPlanLine member={candidate} />
            )}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
