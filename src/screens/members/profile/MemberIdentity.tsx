import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { Row, Stack, Text } from '../../../components';
import { formatDate, formatPhone, joinDetails } from '../../../utils';
import { MemberAvatar } from '../MemberAvatar';

export function MemberIdentity({ member }: { member: Member }): ReactElement {
  return (
    <Row>
      <MemberAvatar member={member} size={68} />
      <Stack fill gap="xs">
        <Text role="heading" variant="title">
          {member.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatPhone(member.phone),
            `since ${formatDate(member.joinedOn, 'MMM YYYY')}`,
          )}
        </Text>
      </Stack>
    </Row>
  );
}
