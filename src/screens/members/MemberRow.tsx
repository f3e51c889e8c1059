import type { ReactElement } from 'react';
import type { Member, MemberSummary } from '../../api';
import { ListRow } from '../../components';
import type { ListRowProps } from '../../components';
import { PendingAmount } from '../offline/PendingAmount';
import { MemberAvatar } from './MemberAvatar';
import { MemberPlanLine } from './MemberPlanLine';
import { MemberStatusPill } from './MemberStatusPill';

interface MemberRowProps extends Partial<ListRowProps> {
  member: MemberSummary & Pick<Member, 'name' | 'photoId'> & { id?: string };
}

/** A member in any list. An `action` takes the place of the status pill. */
export function MemberRow({
  member,
  ...rowProps
}: MemberRowProps): ReactElement {
  return (
    <ListRow
      title={member.name}
      subtitle={
        <>
          <MemberPlanLine member={member} />
          {member.id && <PendingAmount memberId={member.id} />}
        </>
      }
      subtitleLineCount={0}
      leading={<MemberAvatar member={member} />}
      trailing={rowProps.action ? null : <MemberStatusPill member={member} />}
      {...rowProps}
    />
  );
}
