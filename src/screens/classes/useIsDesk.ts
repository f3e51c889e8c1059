import { DESK_ROLES } from '../../navigation/roles';
import { useCurrentUser } from '../../store';

export function useIsDesk(): boolean {
  return DESK_ROLES.includes(useCurrentUser().role);
}
