import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import {
  getErrorMessage,
  useGetUnmatchedCountsQuery,
  useIgnoreBiometricIdMutation,
  usePagedList,
} from '../../api';
import type { UnmatchedPunch } from '../../api';
import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryList,
  Text,
  useToast,
} from '../../components';
import { useSelectedBranch } from '../../store';
import {
  formatCount,
  joinDetails,
  useFormatters,
  useStableCallback,
} from '../../utils';
import { formatRecentInstant } from '../devices/deviceLabels';

export function UnmatchedPunchList(): ReactElement {
  const toast = useToast();
  const branchId = useSelectedBranch().id;
  const counts = useGetUnmatchedCountsQuery({ branchId }).currentData;
  const hasIgnoredIds = Boolean(counts?.ignoredCount);
  const [isIgnoredSelected, setIsIgnoredSelected] = useState(false);
  const isIgnored = isIgnoredSelected && hasIgnoredIds;
  const list = usePagedList('listUnmatchedPunches', { branchId, isIgnored });
  const [ignore] = useIgnoreBiometricIdMutation();

  async function setIsIgnored(
    biometricId: string,
    shouldIgnore: boolean,
  ): Promise<void> {
    const { error } = await ignore({
      ignorePunchesRequest: { branchId, biometricId, isIgnored: shouldIgnore },
    });
    if (error) {
      toast.showError(getErrorMessage(error));
    } else if (shouldIgnore) {
      toast.showSuccess(`ID ${biometricId} ignored`, {
        label: 'Undo',
        onPress: () => setIsIgnored(biometricId, false),
      });
    } else {
      toast.showInfo(`ID ${biometricId} is back under Unmatched`);
    }
  }

  const changeIgnored = useStableCallback(setIsIgnored);
  const renderPunch = useCallback(
    (punch: UnmatchedPunch) => (
      <UnmatchedPunchRow
        punch={punch}
        branchId={branchId}
        onChangeIgnored={changeIgnored}
      />
    ),
    [branchId, changeIgnored],
  );

  return (
    <QueryList
      list={list}
      getKey={punch => punch.biometricId}
      header={
        hasIgnoredIds ? (
          <ChipRow
            label="IDs"
            options={[
              { value: false, label: 'To link', count: counts?.unmatchedCount },
              { value: true, label: 'Ignored', count: counts?.ignoredCount },
            ]}
            value={isIgnored}
            onChange={setIsIgnoredSelected}
          />
        ) : undefined
      }
      renderItem={renderPunch}
      footer={
        !isIgnored &&
        Boolean(list.items?.length) && (
          <Text variant="caption" color="textMuted">
            No member has these terminal IDs. Link one to turn its punches into
            visits, or ignore it if it belongs to staff or a cleaner.
          </Text>
        )
      }
      empty={
        <EmptyState
          icon={FingerprintPattern}
          title="Every punch is matched"
          message="When a terminal sends an ID that no member has, it waits here for you to link it."
        />
      }
    />
  );
}

interface UnmatchedPunchRowProps {
  punch: UnmatchedPunch;
  branchId: string;
  onChangeIgnored: (biometricId: string, isIgnored: boolean) => void;
}

function UnmatchedPunchRow({
  punch,
  branchId,
  onChangeIgnored,
}: UnmatchedPunchRowProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { biometricId } = punch;

  function renderActions(): ReactElement {
    return punch.isIgnored ? (
      <Button
        size="small"
        variant="secondary"
        label="Restore"
        accessibilityLabel={`Restore ID ${biometricId}`}
        onPress={() => onChangeIgnored(biometricId, false)}
      />
    ) : (
      <>
        <IconButton
          icon={EyeOff}
          label={`Ignore ID ${biometricId}`}
          onPress={() => onChangeIgnored(biometricId, true)}
        />
        <Button
          size="small"
          variant="tinted"
          label="Link"
          accessibilityLabel={`Link ID ${biometricId}`}
          onPress={() =>
            navigation.navigate('LinkPunches', { branchId, biometricId })
          }
        />
      </>
    );
  }

  return (
    <ListRow
      title={`ID ${biometricId}`}
      subtitle={joinDetails(
        formatRecentInstant(punch.lastPunchedAt, formatters),
        formatCount(punch.punchCount, 'punch', 'punches'),
      )}
      leading={
        <IconTile
          icon={FingerprintPattern}
          tone={punch.isIgnored ? 'neutral' : 'warning'}
        />
      }
      action={renderActions()}
    />
  );
}
