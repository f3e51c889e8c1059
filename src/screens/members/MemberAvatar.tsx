import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useGetPhotoQuery } from '../../api';
import type { Member } from '../../api';
import { Avatar } from '../../components';

interface MemberAvatarProps {
  member: Pick<Member, 'name' | 'photoId'>;
  size?: number;
}

// A new photo gets a new id, so a cached photo is never stale.
const IMMUTABLE_QUERY_OPTIONS = {
  refetchOnMountOrArgChange: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

export function buildJpegUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** Shows the initials until the photo has loaded, and when it cannot be loaded. */
export function MemberAvatar({
  member: { name, photoId },
  size,
}: MemberAvatarProps): ReactElement {
  const { currentData: photo } = useGetPhotoQuery(
    photoId === null ? skipToken : { id: photoId },
    IMMUTABLE_QUERY_OPTIONS,
  );
  return (
    <Avatar
      name={name}
      size={size}
      imageUri={photoId && photo && buildJpegUri(photo.base64)}
    />
  );
}
