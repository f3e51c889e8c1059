import type { Role } from './types';

export const ADMIN_ROLES: readonly Role[] = ['admin'];
export const DESK_ROLES: readonly Role[] = ['admin', 'staff'];
export const ALL_ROLES: readonly Role[] = [...DESK_ROLES, 'trainer', 'member'];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Owner',
  staff: 'Front desk',
  trainer: 'Trainer',
  member: 'Member',
};
