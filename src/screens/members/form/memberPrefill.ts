/** What is already known of a new member. */
export interface MemberPrefill {
  name?: string;
  phone?: string;
  biometricId?: string;
}

const PHONE_PATTERN = /^[\d\s()+.-]+$/;

/** Carries a search that found nobody over into the form. */
export function convertSearchToPrefill(search: string): MemberPrefill {
  return PHONE_PATTERN.test(search) ? { phone: search } : { name: search };
}
