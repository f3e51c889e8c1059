import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import type { MemberImport } from '../../api';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Stack,
  StatsStrip,
} from '../../components';
import { useNavigateToTab } from '../../navigation/useNavigateToTab';
import { formatCount, useFormatters } from '../../utils';
import { RejectedRowsLabel } from './RejectedRowsLabel';
import { RowList } from './RowList';
import { StepHeading } from './StepHeading';

export function ResultStep({ report }: { report: MemberImport }): ReactElement {
  const navigation = useNavigation();
  const navigateToTab = useNavigateToTab();
  const { formatNumber } = useFormatters();
  const { createdCount, matchedCount, rejectedRows, newPlanNames } = report;
  const hasRejectedRows = rejectedRows.length > 0;

  const header = (
    <Stack>
      <StepHeading
        icon={Check}
        title={
          createdCount > 0
            ? `${formatCount(createdCount, 'member')} imported`
            : 'Already imported'
        }
        message={
          hasRejectedRows
            ? 'Fix the rows below and import the file again. Nobody is added twice.'
            : 'Everyone on the list is now in your gym.'
        }
      />
      <StatsStrip
        stats={[
          { label: 'Added', value: formatNumber(createdCount) },
          { label: 'Already listed', value: formatNumber(matchedCount) },
          { label: 'Left out', value: formatNumber(rejectedRows.length) },
        ]}
      />
      {newPlanNames.length > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Tag} tone="coral" />}
            title={`Finish ${formatCount(newPlanNames.length, 'new plan')}`}
            subtitle={`Set a price and length to sell ${newPlanNames.join(', ')}`}
            onPress={() => navigation.navigate('Plans')}
          />
        </ListGroup>
      )}
      {hasRejectedRows && <RejectedRowsLabel report={report} />}
    </Stack>
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" title="Import members" />}
      footer={
        <Button label="View members" onPress={() => navigateToTab('Members')} />
      }
    >
      <RowList header={header} columns={report.columns} rows={rejectedRows} />
    </Screen>
  );
}
