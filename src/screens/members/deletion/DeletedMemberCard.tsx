import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { Card, Row, Stack, Text } from '../../../components';
import { RestoreButton } from './RestoreButton';

export function DeletedMemberCard({
  member,
}: {
  member: Member;
}): ReactElement {
  return (
    <Card tone="warning">
      <Row>
        <Stack fill gap="xxs">
          <Text variant="bodyStrong" color="warning">
            {member.erasedAt
              ? 'Personal details erased'
              : 'This member is deleted'}
          </Text>
          <Text variant="caption" color="textMuted">
            Their payments still count in reports
          </Text>
        </Stack>
        {!member.erasedAt && <RestoreButton member={member} />}
      </Row>
    </Card>
  );
}
