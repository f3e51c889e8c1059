import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import {
  Button,
  FormScreen,
  IconTile,
  ListGroup,
  ListRow,
  ScreenHeader,
  Text,
} from '../../components';
import { StepHeading } from './StepHeading';

interface FileStepProps {
  errorMessage: string | null;
  onChooseFile: () => void;
}

export function FileStep({
  errorMessage,
  onChooseFile,
}: FileStepProps): ReactElement {
  return (
    <FormScreen
      header={<ScreenHeader title="Import members" />}
      errorMessage={errorMessage}
      footer={
        <Button icon={Upload} label="Choose a file" onPress={onChooseFile} />
      }
    >
      <StepHeading
        icon={FileSpreadsheet}
        title="Bring your whole list"
        message="Use your own spreadsheet or another app’s export, just as it is."
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} />}
          title="A name and a phone number"
          subtitle="That’s all each row needs"
        />
        <ListRow
          leading={<IconTile icon={CalendarCheck} tone="info" />}
          title="Plans and balances come too"
          subtitle="With their end dates or sessions left"
        />
        <ListRow
          leading={<IconTile icon={Eye} tone="violet" />}
          title="You check it first"
          subtitle="Nothing is saved until you say so"
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        Excel, CSV or ODS, up to 10 MB and 50,000 rows
      </Text>
    </FormScreen>
  );
}
