import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { Row, Stack, Text, useIsNarrow } from '../../../components';
import { formatDate, formatPhone, joinDetails } from '../../../utils';
import { MemberAvatar } from '../MemberAvatar';
import { useTitleVariant } from './useTitleVariant';

export function MemberIdentity({ member }: { member: Member }): ReactElement {
  const titleVariant = useTitleVariant(member.name);
  const avatarSize = useIsNarrow() ? 48 : 68;
  return (
    <Row>
      <MemberAvatar member={member} size={avatarSize} />
      <Stack fill gap="xs">
        <Text role="heading" variant={titleVariant}>
          {member.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatPhone(member.phone),
            `since\u00a0${formatDate(member.joinedOn, 'MMM\u00a0YYYY')}`,
          )}
        </Text>
      </Stack>
    </Row>
  );
}
