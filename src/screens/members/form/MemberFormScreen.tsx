import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  applySaveError,
  getErrorMessage,
  omitPlaceholder,
  useGetMemberQuery,
} from '../../../api';
import type { Member } from '../../../api';
import {
  Button,
  FormScreen,
  QueryScreen,
  ScreenHeader,
  useDiscardGuard,
  useToast,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useSelectedBranch } from '../../../store';
import { createUuid, getFirstName, useFormatters } from '../../../utils';
import { MemberFields } from './MemberFields';
import {
  buildMemberFormInput,
  createMemberFormSchema,
} from './memberFormSchema';
import type { MemberFormOutput } from './memberFormSchema';
import type { MemberPrefill } from './memberPrefill';
import { useSaveMember } from './useSaveMember';

export function MemberFormScreen({
  route,
}: RootScreenProps<'MemberForm'>): ReactElement {
  const memberId = route.params?.memberId;
  return memberId === undefined ? (
    <MemberForm prefill={route.params} />
  ) : (
    <EditMemberForm memberId={memberId} />
  );
}

function EditMemberForm({ memberId }: { memberId: string }): ReactElement {
  return (
    <QueryScreen
      query={omitPlaceholder(useGetMemberQuery({ id: memberId }))}
      header={<ScreenHeader title="Edit member" leading="close" />}
    >
      {member => <MemberForm member={member} />}
    </QueryScreen>
  );
}

function MemberForm({
  member,
  prefill,
}: {
  member?: Member;
  prefill?: MemberPrefill;
}): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { countryCode } = useFormatters();
  const branch = useSelectedBranch();
  const [memberId] = useState(() => member?.id ?? createUuid());
  const [defaultValues] = useState(() =>
    buildMemberFormInput(member, { ...prefill, branchId: branch.id }),
  );
  const saveMember = useSaveMember(memberId, member === undefined);
  const form = useForm({
    resolver: zodResolver(createMemberFormSchema(countryCode)),
    defaultValues,
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const guard = useDiscardGuard(isDirty);

  async function submitForm(values: MemberFormOutput): Promise<void> {
    const result = await saveMember(
      values,
      values.photo.kind !== defaultValues.photo.kind,
    );
    if (result.status === 'photo_failed') {
      form.setError('root', {
        message: `The details are saved, but the photo isn’t. ${getErrorMessage(result.error)}`,
      });
      return;
    }
    if (result.status === 'failed') {
      applySaveError(result.error, form);
      return;
    }
    guard.allowLeave();
    if (member) {
      toast.showSuccess('Changes saved');
      navigation.goBack();
    } else {
      toast.showSuccess(`${getFirstName(values.name)} added`);
      navigation.dispatch(StackActions.replace('SellPlan', { memberId }));
    }
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={member ? 'Edit member' : 'New member'}
          leading="close"
        />
      }
      errorMessage={errors.root?.message}
      footer={
        <Button
          label={member ? 'Save changes' : 'Save and choose a plan'}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submitForm)}
        />
      }
    >
      <MemberFields form={form} memberId={memberId} member={member} />
      {guard.sheet}
    </FormScreen>
  );
}
