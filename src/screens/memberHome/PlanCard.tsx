import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import {
  Button,
  HeroCard,
  ProgressRing,
  Row,
  Stack,
  Text,
} from '../../components';
import { radii, toneColors } from '../../theme';
import type { Tone } from '../../theme';
import { useFormatters } from '../../utils';
import { buildPlanOverview } from './planOverview';
import type { Countdown } from './planOverview';

const COUNTDOWN_SIZE = 96;

export function PlanCard({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { statusLabel, tone, detail, countdown } = buildPlanOverview(
    member,
    useFormatters().getToday(),
  );
  const color = toneColors[tone];

  return (
    <HeroCard tone={tone}>
      <Row>
        <Stack fill gap="xs">
          <Row gap="sm">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="overline" style={{ color }}>
              {statusLabel}
            </Text>
          </Row>
          <Text variant="title">{member.planName ?? 'Welcome'}</Text>
          <Text variant="caption" color="textSoft">
            {detail}
          </Text>
        </Stack>
        {countdown && <PlanCountdown {...countdown} tone={tone} />}
      </Row>
      <Button
        icon={QrCode}
        label="Show my pass"
        onPress={() => navigation.navigate('Pass', { memberId: member.id })}
      />
    </HeroCard>
  );
}

function PlanCountdown({
  count,
  unit,
  fraction,
  tone,
}: Countdown & { tone: Tone }): ReactElement {
  const figure = (
    <>
      <Text
        variant={fraction === undefined ? 'display' : 'title'}
        maxFontSizeMultiplier={1}
      >
        {count}
      </Text>
      <Text variant="micro" color="textSoft" maxFontSizeMultiplier={1}>
        {unit}
      </Text>
    </>
  );
  return fraction === undefined ? (
    <View accessible style={styles.figure}>
      {figure}
    </View>
  ) : (
    <ProgressRing
      fraction={fraction}
      tone={tone}
      size={COUNTDOWN_SIZE}
      label={`${count} ${unit}`}
    >
      {figure}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  figure: { width: COUNTDOWN_SIZE, alignItems: 'center' },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
