import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../navigation/types';
import { MemberSchedule } from './MemberSchedule';

/** The schedule on which an employee books for a member, or for their own member profile. */
export function BookClassScreen({
  route: { params },
}: RootScreenProps<'BookClass'>): ReactElement {
  return (
    <MemberSchedule
      memberId={params.memberId}
      branchId={params.branchId}
      title="Book a class"
      subject={params.memberName}
      leading="back"
      params={params}
    />
  );
}
