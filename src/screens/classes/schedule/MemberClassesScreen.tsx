import type { ReactElement } from 'react';
import type { TabScreenProps } from '../../../navigation/types';
import { ProfileSwitcher } from '../../memberHome/ProfileSwitcher';
import { useSelectedMember } from '../../memberHome/useSelectedMember';
import { MemberSchedule } from './MemberSchedule';

export function MemberClassesScreen({
  route,
}: TabScreenProps<'Classes'>): ReactElement {
  const { member, members, selectMember } = useSelectedMember();
  return (
    <MemberSchedule
      memberId={member.id}
      branchId={member.branchId}
      title="Classes"
      leading="none"
      switcher={
        members.length > 1 && (
          <ProfileSwitcher memberId={member.id} onSelect={selectMember} />
        )
      }
      params={route.params}
    />
  );
}
