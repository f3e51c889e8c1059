import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useListPlansQuery } from '../../api';
import { IconTile, ListGroup, ListRow, SectionLabel } from '../../components';
import { useCurrentUser } from '../../store';
import { formatCount } from '../../utils';

/** The first steps in a branch without members. */
export function GettingStartedSection(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { currentData: plans } = useListPlansQuery(undefined, {
    skip: !isAdmin,
  });
  const planCount = plans?.items.filter(plan => plan.active).length ?? 0;

  return (
    <>
      <SectionLabel title="Get started" />
      <ListGroup>
        {isAdmin && (
          <ListRow
            title="Create a plan"
            subtitle={
              planCount === 0
                ? 'A month, a year or a pack of sessions'
                : `${formatCount(planCount, 'plan')} on sale`
            }
            leading={
              planCount === 0 ? (
                <IconTile icon={Tags} tone="violet" />
              ) : (
                <IconTile icon={Check} />
              )
            }
            onPress={() => navigation.navigate('PlanForm')}
          />
        )}
        <ListRow
          title="Add a member"
          subtitle="Then sell a plan and share the receipt"
          leading={<IconTile icon={UserPlus} tone="info" />}
          onPress={() => navigation.navigate('MemberForm')}
        />
        {isAdmin && (
          <ListRow
            title="Import your members"
            subtitle="From a spreadsheet or another app"
            leading={<IconTile icon={Upload} tone="teal" />}
            onPress={() => navigation.navigate('MemberImport')}
          />
        )}
      </ListGroup>
    </>
  );
}
