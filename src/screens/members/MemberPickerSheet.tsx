import { useCallback } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../api';
import { Sheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { useStableCallback } from '../../utils';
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
  const selectMember = useStableCallback((member: Member) => {
    onSelect(member);
    sheetProps.onClose();
  });
  const renderMember = useCallback(
    (member: Member) => (
      <MemberRow member={member} onPress={() => selectMember(member)} />
    ),
    [selectMember],
  );

  return (
    <Sheet {...sheetProps} isFullHeight>
      <MemberSearchList renderMember={renderMember} />
    </Sheet>
  );
}
