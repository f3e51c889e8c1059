import type { Option } from '../../components';
import { joinDetails, moment } from '../../utils';
import { COUNTRIES, CURRENCY_NAMES } from './regions.gen';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so the
// names and time zones come from a generated table.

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

function compareLabels(first: RegionOption, second: RegionOption): number {
  return first.label < second.label ? -1 : 1;
}

function listCountryZones(countryCode: string): string[] {
  return Object.keys(COUNTRIES[countryCode]?.zones ?? {});
}

export function listCountryOptions(): RegionOption[] {
  return Object.entries(COUNTRIES)
    .map(([code, { name }]) => ({ value: code, label: name }))
    .sort(compareLabels);
}

export function listCurrencyOptions(): RegionOption[] {
  return Object.entries(CURRENCY_NAMES)
    .map(([code, name]) => ({ value: code, label: `${name} (${code})` }))
    .sort(compareLabels);
}

function createTimeZoneOption(name: string, comment?: string): RegionOption {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const offset = -moment.tz.zone(name)!.utcOffset(Date.now());
  const hours = Math.trunc(Math.abs(offset) / 60);
  const minutes = String(Math.abs(offset) % 60).padStart(2, '0');
  return {
    value: name,
    label: city,
    description: joinDetails(
      `UTC${offset < 0 ? '−' : '+'}${hours}:${minutes}`,
      comment,
    ),
  };
}

/** Lists the time zones of `countryCode`, or every zone when it is empty. */
export function listTimeZoneOptions(countryCode: string): RegionOption[] {
  const names = countryCode
    ? listCountryZones(countryCode)
    : Object.keys(COUNTRIES).flatMap(listCountryZones);
  return names
    .map(name =>
      createTimeZoneOption(name, COUNTRIES[countryCode]?.zones[name]),
    )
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
  const currency = COUNTRIES[countryCode]?.currency;
  return { countryCode, currency: currency ?? '', timezone: timezone ?? '' };
}

/** Infers from the time zone, not the locale: many phones use another country's English. */
export function inferRegion(deviceTimeZone: string): Region {
  const zone = RENAMED_TIME_ZONES[deviceTimeZone] ?? deviceTimeZone;
  const countryCode = Object.keys(COUNTRIES).find(
    code => zone in COUNTRIES[code].zones,
  );
  return getRegionDefaults(countryCode ?? '', zone);
}
