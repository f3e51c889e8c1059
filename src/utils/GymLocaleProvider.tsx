import { createContext, useContext, useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { createFormatters } from './formatters';
import type { Formatters, GymLocale } from './formatters';

const FormattersContext = createContext<Formatters | null>(null);

export function GymLocaleProvider({
  currency,
  countryCode,
  timezone,
  children,
}: PropsWithChildren<GymLocale>): ReactElement {
  const formatters = useMemo(
    () => createFormatters({ currency, countryCode, timezone }),
    [currency, countryCode, timezone],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns the formatters for the gym's currency, country and time zone. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called inside a GymLocaleProvider');
  }
  return formatters;
}
