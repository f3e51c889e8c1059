import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { ScreenHeader } from '../../components';
import { getFirstName } from '../../utils';

export function SaleHeader({
  member,
}: {
  member: Member | undefined;
}): ReactElement {
  let title = 'Sell a plan';
  if (member) {
    const firstName = getFirstName(member.name);
    title =
      member.planPhase === 'none'
        ? `Sell a plan to ${firstName}`
        : `Renew for ${firstName}`;
  }
  return <ScreenHeader title={title} leading="close" />;
}
