import {
  saveRecord,
  useCreateMemberMutation,
  useDeleteMemberPhotoMutation,
  useReplaceMemberPhotoMutation,
  useUpdateMemberMutation,
} from '../../../api';
import type { MemberFormOutput } from './memberFormSchema';

export type SaveMemberResult =
  { status: 'saved' } | { status: 'failed' | 'photo_failed'; error: unknown };

/** Returns a function that saves the details of member `id`, then its photo. It is safe to repeat. */
export function useSaveMember(
  id: string,
  isNew: boolean,
): (
  values: MemberFormOutput,
  isPhotoChanged: boolean,
) => Promise<SaveMemberResult> {
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();
  const [replacePhoto] = useReplaceMemberPhotoMutation();
  const [deletePhoto] = useDeleteMemberPhotoMutation();

  return async ({ photo, ...details }, isPhotoChanged) => {
    const memberRequest = { ...details, id };
    const result = await saveRecord({
      isNew,
      create: () => createMember({ memberRequest }),
      update: () => updateMember({ id, memberRequest }),
    });
    if (result.error) {
      return { status: 'failed', error: result.error };
    }
    if (!isPhotoChanged) {
      return { status: 'saved' };
    }
    const { error } = await (photo.kind === 'new'
      ? replacePhoto({ id, photo: { base64: photo.base64 } })
      : deletePhoto({ id }));
    return error ? { status: 'photo_failed', error } : { status: 'saved' };
  };
}
