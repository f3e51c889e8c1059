import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { Sheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { MemberRow } from './MemberRow';
import { MemberSearchList } from './MemberSearchList';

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
      <MemberSearchList
        renderMember={member => (
          <MemberRow
            member={member}
            onPress={() => {
              onSelect(member);
              sheetProps.onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
