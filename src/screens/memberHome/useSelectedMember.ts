import { useCallback } from 'react';
import type { Member } from '../../api';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../store';
import { memberSelected } from '../../store/selectedMemberSlice';

interface MemberSelection {
  member: Member;
  /** Every profile that the user signs in for. */
  members: Member[];
  selectMember: (memberId: string) => void;
}

/** `member` is defined for a user whose role is `member`, who always has a profile. */
export function useSelectedMember(): MemberSelection {
  const { members } = useCurrentUser();
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(state => state.selectedMember.id);
  const selectMember = useCallback(
    (memberId: string) => {
      dispatch(memberSelected(memberId));
    },
    [dispatch],
  );
  return {
    member: members.find(({ id }) => id === selectedId) ?? members[0],
    members,
    selectMember,
  };
}
