import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, OptionPickerSheet } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { getFirstName, joinDetails, useFormatters } from '../../utils';
import { describeMemberStatus } from '../members/memberStatus';
import { useSelectedMember } from './useSelectedMember';

/** A header action that switches between a family's profiles. Empty for a single profile. */
export function ProfileSwitcher(): ReactElement | null {
  const { member, members } = useSelectedMember();
  const [isOpen, setIsOpen] = useState(false);
  if (members.length < 2) {
    return null;
  }
  return (
    <>
      <Chip
        icon={ChevronsUpDown}
        label={getFirstName(member.name)}
        onPress={() => setIsOpen(true)}
      />
      <ProfilePickerSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function ProfilePickerSheet(props: SheetVisibilityProps): ReactElement {
  const { member, members, selectMember } = useSelectedMember();
  const today = useFormatters().getToday();
  return (
    <OptionPickerSheet
      {...props}
      title="Switch profile"
      options={members.map(profile => ({
        value: profile.id,
        label: profile.name,
        description: joinDetails(
          profile.planName,
          describeMemberStatus(profile, today).label,
        ),
      }))}
      value={member.id}
      onSelect={selectMember}
    />
  );
}
