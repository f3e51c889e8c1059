import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { getCountries } from 'libphonenumber-js';
import zoneMetadata from 'moment-timezone/data/meta/latest.json';
import type { Option } from '../../components';
import { joinDetails, moment } from '../../utils';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so the
// names come from countries-list and the time zones from moment-timezone.

type RegionOption = Option<string>;

export interface Region {
  countryCode: string;
  currency: string;
  timezone: string;
}

/** Former names that phones still report. */
const RENAMED_TIME_ZONES: Record<string, string | undefined> = {
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

/** The zone of the largest city, for the countries whose first listed zone is another. */
const MAIN_TIME_ZONES: Record<string, string | undefined> = {
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  MY: 'Asia/Kuala_Lumpur',
  RU: 'Europe/Moscow',
  UZ: 'Asia/Tashkent',
};

const zonesByCountry: Record<string, { zones: string[] } | undefined> =
  zoneMetadata.countries;
const zonesByName: Record<
  string,
  { countries: string[]; comments: string } | undefined
> = zoneMetadata.zones;
const countriesByCode: Record<string, (typeof countries)['US'] | undefined> =
  countries;

function compareLabels(first: RegionOption, second: RegionOption): number {
  return first.label < second.label ? -1 : 1;
}

/** Omits the foreign zones that a country shares, such as Europe/Berlin for Sweden. */
function listCountryZones(countryCode: string): string[] {
  return (zonesByCountry[countryCode]?.zones ?? []).filter(
    zone => zonesByName[zone]?.countries[0] === countryCode,
  );
}

/** The countries that have both a phone numbering plan and a time zone. */
function listCountryCodes(): string[] {
  return getCountries().filter(
    code => countriesByCode[code] && listCountryZones(code).length > 0,
  );
}

export function listCountryOptions(): RegionOption[] {
  return listCountryCodes()
    .map(code => ({ value: code, label: countriesByCode[code]!.name }))
    .sort(compareLabels);
}

export function listCurrencyOptions(): RegionOption[] {
  const codesInUse = new Set<string>(
    Object.values(countries).flatMap(country => country.currency),
  );
  return Object.entries(currencies)
    .filter(([code, { withdrawn }]) => codesInUse.has(code) && !withdrawn)
    .map(([code, { name }]) => ({ value: code, label: `${name} (${code})` }))
    .sort(compareLabels);
}

function createTimeZoneOption(name: string, hasComment: boolean): RegionOption {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const offset = -moment.tz.zone(name)!.utcOffset(Date.now());
  const hours = Math.trunc(Math.abs(offset) / 60);
  const minutes = String(Math.abs(offset) % 60).padStart(2, '0');
  return {
    value: name,
    label: city,
    description: joinDetails(
      `UTC${offset < 0 ? '−' : '+'}${hours}:${minutes}`,
      hasComment && zonesByName[name]?.comments,
    ),
  };
}

/** Lists the time zones of `countryCode`, or every zone when it is empty. */
export function listTimeZoneOptions(countryCode: string): RegionOption[] {
  const names = countryCode
    ? listCountryZones(countryCode)
    : listCountryCodes().flatMap(listCountryZones);
  // A comment such as "Central (most areas)" tells one country's zones apart.
  const hasComments = countryCode !== '' && names.length > 1;
  return names
    .map(name => createTimeZoneOption(name, hasComments))
    .sort(compareLabels);
}

/** Returns the usual currency and time zone of `countryCode`, preferring `preferredZone`. */
export function getRegionDefaults(
  countryCode: string,
  preferredZone: string,
): Region {
  const zones = listCountryZones(countryCode);
  const timezone = [preferredZone, MAIN_TIME_ZONES[countryCode], zones[0]].find(
    zone => zone !== undefined && zones.includes(zone),
  );
  const currency = countriesByCode[countryCode]?.currency.find(
    code => !currencies[code].withdrawn,
  );
  return { countryCode, currency: currency ?? '', timezone: timezone ?? '' };
}

/** Infers from the time zone, not the locale: many phones use another country's English. */
export function inferRegion(deviceTimeZone: string): Region {
  const zone = RENAMED_TIME_ZONES[deviceTimeZone] ?? deviceTimeZone;
  return getRegionDefaults(zonesByName[zone]?.countries[0] ?? '', zone);
}
