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
import { useFormatters } from '../../utils';
import { buildPlanOverview } from './planOverview';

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
        {countdown && (
          <ProgressRing
            fraction={countdown.fraction}
            tone={tone}
            size={96}
            label={`${countdown.count} ${countdown.unit}`}
          >
            <Text variant="title" maxFontSizeMultiplier={1}>
              {countdown.count}
            </Text>
            <Text variant="micro" color="textSoft" maxFontSizeMultiplier={1}>
              {countdown.unit}
            </Text>
          </ProgressRing>
        )}
      </Row>
      <Button
        icon={QrCode}
        label="Show my pass"
        onPress={() => navigation.navigate('Pass', { memberId: member.id })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
