import type { ReactElement } from 'react';
import { QueryList, Screen, ScreenHeader } from '../../components';
import { useAttendanceTab } from '../members/profile/useAttendanceTab';
import { useSelectedMember } from './useSelectedMember';

export function VisitsScreen(): ReactElement {
  const { member, members } = useSelectedMember();
  const { list, empty } = useAttendanceTab(member.id, true);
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
        getKey={row => row.id}
        renderItem={row => row.element}
        empty={empty}
      />
    </Screen>
  );
}
