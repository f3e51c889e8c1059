import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useListUsersQuery } from '../../api';
import type { Branch, User } from '../../api';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../../components';
import { useBranches } from '../../store';
import { getCategoryTone } from '../../theme';
import { formatCount, joinDetails } from '../../utils';
import { BranchFormSheet } from './BranchFormSheet';

function describeTeam(branch: Branch, users: readonly User[]): string {
  const team = users.filter(
    user => user.active && user.branchIds.includes(branch.id),
  );
  const trainerCount = team.filter(user => user.role === 'trainer').length;
  const staffCount = team.length - trainerCount;
  return (
    joinDetails(
      staffCount > 0 && `${staffCount} at the front desk`,
      trainerCount > 0 && formatCount(trainerCount, 'trainer'),
    ) || 'No staff yet'
  );
}

export function BranchesScreen(): ReactElement {
  const branches = useBranches();
  const users = useListUsersQuery().currentData?.items;
  const [editor, setEditor] = useState<{ branch?: Branch } | null>(null);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Branches" />}
      footer={
        <Button label="Add branch" icon={Plus} onPress={() => setEditor({})} />
      }
    >
      <ListGroup>
        {branches.map(branch => (
          <ListRow
            key={branch.id}
            title={branch.name}
            subtitle={users && describeTeam(branch, users)}
            leading={
              <IconTile icon={MapPin} tone={getCategoryTone(branch.name)} />
            }
            onPress={() => setEditor({ branch })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        A plan is valid at every branch. Staff see only the branches you give
        them.
        {branches.length > 1 &&
          ' To work in another branch, tap the greeting on Home.'}
      </Text>
      {editor && (
        <BranchFormSheet {...editor} onClose={() => setEditor(null)} />
      )}
    </ScrollScreen>
  );
}
