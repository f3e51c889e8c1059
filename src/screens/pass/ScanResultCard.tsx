import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  CardsSkeleton,
  IconHalo,
  Pill,
  Row,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import type { PillProps } from '../../components';
import { isVisitor } from '../attendance/checkInCandidate';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberPlanLine } from '../members/MemberPlanLine';
import type { ScanResult } from './usePassScan';

// The same for every result, so that the camera does not move between scans.
const CARD_HEIGHT = 124;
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
  const avatarSize = useIsNarrow() ? 56 : 88;
  if (result.status === 'loading') {
    return <CardsSkeleton heights={[CARD_HEIGHT]} />;
  }
  if (!('candidate' in result)) {
    const isFailed = result.status === 'failed';
    return (
      <Card tone={isFailed ? 'danger' : undefined} style={styles.card}>
        <Row gap="base" aria-live="polite">
          <IconHalo
            icon={isFailed ? X : QrCode}
            tone={isFailed ? 'danger' : 'accent'}
            size={56}
          />
          <Stack fill gap="xs">
            <Text variant="bodyStrong">
              {isFailed ? result.title : 'Point the camera at a pass'}
            </Text>
            <Text variant="caption" color="textMuted">
              {isFailed
                ? result.message
                : 'Members are checked in as you scan.'}
            </Text>
          </Stack>
        </Row>
      </Card>
    );
  }

  const { candidate } = result;
  const outcome = OUTCOMES[result.status];
  return (
    <Card tone={outcome.tone} style={styles.card}>
      <Row gap="base" aria-live="polite">
        <MemberAvatar member={candidate} size={avatarSize} />
        <Stack fill gap="xs">
          <Row>
            <Pill {...outcome} />
          </Row>
          <Text variant="heading" numberOfLines={2}>
            {candidate.name}
          </Text>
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

const styles = StyleSheet.create({
  card: { justifyContent: 'center', minHeight: CARD_HEIGHT },
});
