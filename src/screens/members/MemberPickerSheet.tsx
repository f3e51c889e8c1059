import { useState } from 'react';
import type { ReactElement } from 'react';
import { useListMembersQuery } from '../../api';
import type { Member } from '../../api';
import {
  ListGroup,
  ListSkeleton,
  NoResultsState,
  QueryView,
  SearchField,
  Sheet,
} from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useDebouncedValue } from '../../utils';
import { MemberRow } from './MemberRow';

const MAX_MATCH_COUNT = 8;

interface MemberPickerSheetProps extends SheetVisibilityProps {
  title: string;
  onSelect: (member: Member) => void;
}

export function MemberPickerSheet({
  onSelect,
  ...sheetProps
}: MemberPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isFullHeight>
      <MemberSearch
        onSelect={member => {
          onSelect(member);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

function MemberSearch({
  onSelect,
}: Pick<MemberPickerSheetProps, 'onSelect'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useListMembersQuery({
    search: search || undefined,
    limit: MAX_MATCH_COUNT,
  });
  return (
    <>
      <SearchField
        placeholder="Search name or phone"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} skeleton={<ListSkeleton />} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <NoResultsState search={search} />
          ) : (
            <ListGroup>
              {items.map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={() => onSelect(member)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}
