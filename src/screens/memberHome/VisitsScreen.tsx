import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { EmptyState, QueryList, Screen, ScreenHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { renderProfileRow } from '../members/profile/ProfileTab';
import { useAttendanceTab } from '../members/profile/useAttendanceTab';
import { useSelectedMember } from './useSelectedMember';

export function VisitsScreen({
  navigation,
}: RootScreenProps<'Visits'>): ReactElement {
  const { member, members } = useSelectedMember();
  const { list } = useAttendanceTab(member.id, true);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Visits"
          subtitle={members.length > 1 ? member.name : undefined}
        />
      }
    >
      <QueryList
        list={list}
        getKey={row => row.item.id}
        renderItem={renderProfileRow}
        empty={
          <EmptyState
            icon={LogIn}
            title="No visits yet"
            message="Show your pass at the front desk, and each visit appears here."
            action={{
              label: 'Show my pass',
              onPress: () =>
                navigation.navigate('Pass', { memberId: member.id }),
            }}
          />
        }
      />
    </Screen>
  );
}
