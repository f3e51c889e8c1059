import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Member } from '../../../api';
import {
  ChoiceField,
  DateField,
  EmailField,
  SectionLabel,
  TextField,
} from '../../../components';
import { addMonths, useFormatters } from '../../../utils';
import { BranchField } from '../../branches/BranchField';
import { GENDER_LABELS } from '../genders';
import { DuplicateWarning } from './DuplicateWarning';
import type { MemberFormInput, MemberFormOutput } from './memberFormSchema';
import { PhotoField } from './PhotoField';

interface MemberFieldsProps {
  form: UseFormReturn<MemberFormInput, unknown, MemberFormOutput>;
  memberId: string;
  member?: Member;
}

const GENDER_OPTIONS = Object.entries(GENDER_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const TYPICAL_AGE_MONTHS = 30 * 12;
const EARLIEST_BIRTH_DATE = '1900-01-01';

// Autofill is off throughout: it would offer the details of the phone's owner, not the member's.
export function MemberFields({
  form: { control, setFocus },
  memberId,
  member,
}: MemberFieldsProps): ReactElement {
  const today = useFormatters().getToday();

  return (
    <>
      <PhotoField control={control} />
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={100}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        autoComplete="off"
        maxLength={30}
        onNext={() => setFocus('email')}
      />
      <DuplicateWarning control={control} memberId={memberId} member={member} />
      <BranchField control={control} name="branchId" />

      <SectionLabel title="Optional" />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        hint="Lets the member sign in to the app."
        onNext={() => setFocus('emergencyContact')}
      />
      <ChoiceField
        control={control}
        name="gender"
        label="Gender"
        options={GENDER_OPTIONS}
        mode="optional"
      />
      <DateField
        control={control}
        name="birthDate"
        label="Birth date"
        initialValue={addMonths(today, -TYPICAL_AGE_MONTHS)}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
        isClearable
      />
      <TextField
        control={control}
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name and phone number"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={100}
        onNext={() => setFocus('biometricId')}
      />
      <TextField
        control={control}
        name="biometricId"
        label="Biometric ID"
        hint="The member’s number on the fingerprint or face terminal."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={32}
      />
    </>
  );
}
