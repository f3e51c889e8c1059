import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useListMembersQuery, useListVisitorsQuery } from '../../../api';
import type { Member } from '../../../api';
import { Banner } from '../../../components';
import {
  formatPhone,
  normalizeSearchText,
  parsePhoneInput,
  useDebouncedValue,
  useFormatters,
} from '../../../utils';
import type { MemberFormInput, MemberFormOutput } from './memberFormSchema';

interface DuplicateWarningProps {
  control: Control<MemberFormInput, unknown, MemberFormOutput>;
  /** The id that the form saves under. */
  memberId: string;
  /** The member being edited, whose unchanged name and phone are not checked. */
  member?: Member;
}

const LOOKUP_DELAY_MS = 500;
const LOOKUP_LIMIT = 20;

// The warning is advisory: a failed lookup shows nothing and never blocks saving.
function useOtherMembers(search: string | null, memberId: string): Member[] {
  const { currentData } = useListMembersQuery(
    search ? { search, limit: LOOKUP_LIMIT } : skipToken,
  );
  return currentData?.items.filter(({ id }) => id !== memberId) ?? [];
}

/** Names an existing member with the same phone number or name. */
export function DuplicateWarning({
  control,
  memberId,
  member,
}: DuplicateWarningProps): ReactElement | null {
  const navigation = useNavigation();
  const { countryCode } = useFormatters();
  const name = useDebouncedValue(
    useWatch({ control, name: 'name' }).trim(),
    LOOKUP_DELAY_MS,
  );
  const phone = parsePhoneInput(
    useWatch({ control, name: 'phone' }),
    countryCode,
  );

  const hasSameName = (other: Member): boolean =>
    normalizeSearchText(other.name) === normalizeSearchText(name);
  const changedPhone = phone === member?.phone ? null : phone;
  const phoneMatches = useOtherMembers(changedPhone, memberId).filter(
    other => other.phone === phone,
  );
  const nameMatches = useOtherMembers(
    name === member?.name ? null : name,
    memberId,
  ).filter(hasSameName);
  const match =
    phoneMatches.find(hasSameName) ?? phoneMatches.at(0) ?? nameMatches.at(0);
  // The member list omits the branches that the user cannot access; the visitor lookup has them.
  const { currentData: visitors } = useListVisitorsQuery(
    changedPhone ? { phone: changedPhone } : skipToken,
  );
  const visitor = visitors?.items.find(({ id }) => id !== memberId);

  if (match === undefined) {
    return visitor ? (
      <Banner
        icon={UserSearch}
        message={`${visitor.name} has this number`}
        detail="A plan works at every branch. Save only if this is someone else."
      />
    ) : null;
  }
  const isRelative = !hasSameName(match);
  return (
    <Banner
      icon={UserSearch}
      message={
        isRelative
          ? `${match.name} has this number`
          : `${match.name} is already a member`
      }
      detail={
        isRelative
          ? 'Family can share a number. They stay separate members.'
          : `Their number is ${formatPhone(match.phone)}. Save only if this is someone else.`
      }
      actionLabel="View"
      onPress={() =>
        navigation.dispatch(
          StackActions.push('MemberProfile', { memberId: match.id }),
        )
      }
    />
  );
}
