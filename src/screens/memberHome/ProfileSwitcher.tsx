import type { ReactElement } from 'react';
import { ChipRow } from '../../components';
import { useCurrentUser } from '../../store';
import { getFirstName } from '../../utils';

interface ProfileSwitcherProps {
  memberId: string;
  onSelect: (memberId: string) => void;
}

/** One chip for each of the user's member profiles. */
export function ProfileSwitcher({
  memberId,
  onSelect,
}: ProfileSwitcherProps): ReactElement {
  const { members } = useCurrentUser();
  const firstNames = new Set(members.map(({ name }) => getFirstName(name)));
  const areFirstNamesUnique = firstNames.size === members.length;
  return (
    <ChipRow
      label="Profile"
      options={members.map(({ id, name }) => ({
        value: id,
        label: areFirstNamesUnique ? getFirstName(name) : name,
      }))}
      value={memberId}
      onChange={onSelect}
    />
  );
}
