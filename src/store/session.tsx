import { createContext, useCallback, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { PlaceholderDataProvider } from '../api';
import { GymLocaleProvider } from '../utils';
import { branchSelected } from './authSlice';
import type { CurrentUser } from './authSlice';
import { useAppDispatch, useAppSelector } from './hooks';

export type { CurrentUser };
export type CurrentGym = NonNullable<CurrentUser['gym']>;
export type CurrentBranch = CurrentUser['branches'][number];
export type SessionUser = CurrentUser & { gym: CurrentGym };

// A context, not a selector: at sign-out the store's user becomes null while the
// screens that need it are still mounted.
const UserContext = createContext<SessionUser | null>(null);

export function hasGym(user: CurrentUser): user is SessionUser {
  return user.gym !== null;
}

interface SessionProviderProps {
  user: SessionUser;
  children: ReactNode;
}

/** Wraps the screens of a signed-in user whose gym is set up. */
export function SessionProvider({
  user,
  children,
}: SessionProviderProps): ReactElement {
  const { currency, countryCode, timezone } = user.gym;
  return (
    <UserContext value={user}>
      <GymLocaleProvider
        currency={currency}
        countryCode={countryCode}
        timezone={timezone}
      >
        <PlaceholderDataProvider>{children}</PlaceholderDataProvider>
      </GymLocaleProvider>
    </UserContext>
  );
}

export function useCurrentUser(): SessionUser {
  const user = useContext(UserContext);
  if (user === null) {
    throw new Error('useCurrentUser must be called inside a SessionProvider');
  }
  return user;
}

export function useGym(): CurrentGym {
  return useCurrentUser().gym;
}

/** The branches that the user may access. */
export function useBranches(): CurrentBranch[] {
  return useCurrentUser().branches;
}

export function findSelectedBranch(
  branches: CurrentBranch[],
  selectedBranchId: string | null,
): CurrentBranch {
  return branches.find(branch => branch.id === selectedBranchId) ?? branches[0];
}

/** The branch that the user works in: the one last selected, otherwise the first. */
export function useSelectedBranch(): CurrentBranch {
  const branches = useBranches();
  const branchId = useAppSelector(state => state.auth.selectedBranchId);
  return findSelectedBranch(branches, branchId);
}

export function useSelectBranch(): (branchId: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    branchId => {
      dispatch(branchSelected(branchId));
    },
    [dispatch],
  );
}
