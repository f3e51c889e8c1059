import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedList } from '../../api';
import type { Member } from '../../api';
import {
  DebouncedSearchField,
  EmptyState,
  NoResultsState,
  QueryList,
} from '../../components';
import { sizes } from '../../theme';

interface MemberSearchListProps<State> {
  /** The branch that is listed before a search. A search covers every branch of the user. */
  branchId?: string;
  getRowState?: (member: Member) => State;
  /** A new identity renders every row. */
  renderMember: (member: Member, state?: State) => ReactElement;
}

/** A search field over a list of members, as the content of a full-height sheet. */
export function MemberSearchList<State>({
  branchId,
  getRowState,
  renderMember,
}: MemberSearchListProps<State>): ReactElement {
  const [search, setSearch] = useState('');
  const members = usePagedList(
    'listMembers',
    search ? { search } : { branchId },
  );
  const items = members.items?.map(member => ({
    member,
    state: getRowState?.(member),
  }));
  const renderRow = useCallback(
    ({ member, state }: { member: Member; state?: State }) =>
      renderMember(member, state),
    [renderMember],
  );

  return (
    <>
      <DebouncedSearchField
        placeholder="Search name or phone"
        onSearch={setSearch}
      />
      <View style={styles.list}>
        <QueryList
          list={{ ...members, items }}
          scrollResetKey={search}
          getKey={({ member }) => member.id}
          renderItem={renderRow}
          empty={
            search ? (
              <NoResultsState search={search} />
            ) : (
              <EmptyState
                icon={Users}
                title="No members yet"
                message="Add a member and sell them a plan first."
              />
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet and the list each add the screen margin.
  list: { flex: 1, marginHorizontal: -sizes.screenMargin },
});
