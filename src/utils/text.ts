// On Hermes, every `toLocaleString` call constructs a native formatter.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns `1,240`. */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns `1 day` or `3 days`. Hermes has no `Intl.PluralRules`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `1st`, `2nd`, `11th` or `32nd`. */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][value % 10];
  return `${value}${suffix ?? 'th'}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: readonly (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns the first letter or digit of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const [first = '', ...rest] = initials;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Lower-cases `text` and strips Latin diacritics, for substring search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}
