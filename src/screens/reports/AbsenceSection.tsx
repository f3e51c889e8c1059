import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AbsentMemberPage } from '../../api';
import {
  Card,
  ListGroup,
  ListSkeleton,
  QueryView,
  SectionLabel,
  Text,
} from '../../components';
import type { QueryState } from '../../components';
import {
  ABSENCE_TITLE,
  AbsentMemberRow,
  NO_ABSENCE_MESSAGE,
} from './AbsentMemberRow';

export function AbsenceSection({
  query,
  branchId,
}: {
  query: QueryState<AbsentMemberPage>;
  branchId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const showAll = {
    label: 'See all',
    onPress: () => navigation.navigate('AbsentMembers', { branchId }),
  };
  return (
    <>
      <SectionLabel
        title={ABSENCE_TITLE}
        action={query.currentData?.nextCursor ? showAll : undefined}
      />
      <QueryView query={query} isCompact skeleton={<ListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text color="textMuted">{NO_ABSENCE_MESSAGE}</Text>
            </Card>
          ) : (
            <ListGroup>
              {items.map(item => (
                <AbsentMemberRow key={item.member.id} item={item} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}
