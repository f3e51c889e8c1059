import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { Card, KeyValueRow, Sheet, Stack } from '../../../components';
import type { SheetVisibilityProps } from '../../../components';
import { useBranches } from '../../../store';
import { formatDate, formatPhone } from '../../../utils';
import { GENDER_LABELS } from '../genders';

export function MemberDetailsSheet({
  member,
  ...sheetProps
}: SheetVisibilityProps & { member: Member }): ReactElement {
  const branch = useBranches().find(({ id }) => id === member.branchId);
  const details = {
    Phone: formatPhone(member.phone),
    'E-mail': member.email,
    'Emergency contact': member.emergencyContact,
    'Birth date': member.birthDate && formatDate(member.birthDate),
    Gender: member.gender && GENDER_LABELS[member.gender],
    'Biometric ID': member.biometricId,
    Branch: branch?.name,
    Joined: formatDate(member.joinedOn),
  };
  return (
    <Sheet {...sheetProps} title="Personal details" subtitle={member.name}>
      <Card>
        <Stack>
          {Object.entries(details).map(([label, value]) => (
            <KeyValueRow
              key={label}
              label={label}
              value={value ?? 'Not set'}
              valueColor={value ? 'text' : 'textMuted'}
            />
          ))}
        </Stack>
      </Card>
    </Sheet>
  );
}
