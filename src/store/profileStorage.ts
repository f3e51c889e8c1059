import { z } from 'zod/v3';
import { operations } from '../api/generated/operations';
import type { KeyValueStorage } from '../services';
import { EMPTY_PROFILE } from './authSlice';
import type { StoredProfile } from './authSlice';

// The profile is stored so that the app can start without a connection.
const PROFILE_KEY = 'profile';

const profileSchema = z.object({
  user: operations.getMe.responseSchema.nullable(),
  selectedBranchId: z.string().nullable(),
});

/** A profile that another app version stored in another shape counts as absent. */
export async function loadProfile(
  storage: KeyValueStorage,
): Promise<StoredProfile> {
  const json = await storage.getItem(PROFILE_KEY);
  const profile = profileSchema.safeParse(json && JSON.parse(json));
  return profile.success ? profile.data : EMPTY_PROFILE;
}

export function saveProfile(
  storage: KeyValueStorage,
  { user, selectedBranchId }: StoredProfile,
): Promise<void> {
  return storage.setItem(
    PROFILE_KEY,
    JSON.stringify({ user, selectedBranchId }),
  );
}

export function clearProfile(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(PROFILE_KEY);
}
