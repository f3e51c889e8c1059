import type { ReactElement } from 'react';
import type { MemberSummary } from '../../api';
import { Pill } from '../../components';
import { useFormatters } from '../../utils';
import { describeMemberStatus } from './memberStatus';

export function MemberStatusPill({
  member,
}: {
  member: MemberSummary;
}): ReactElement {
  const { getToday } = useFormatters();
  return <Pill {...describeMemberStatus(member, getToday())} />;
}
