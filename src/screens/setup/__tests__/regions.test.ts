import {
  getRegionDefaults,
  inferRegion,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../regions';

describe('inferRegion', () => {
  it.each([
    ['America/Chicago', 'US', 'USD', 'America/Chicago'],
    ['Asia/Calcutta', 'IN', 'INR', 'Asia/Kolkata'],
    ['Europe/Berlin', 'DE', 'EUR', 'Europe/Berlin'],
    ['Europe/Stockholm', 'SE', 'SEK', 'Europe/Stockholm'],
    ['UTC', '', '', ''],
  ])('maps %s to "%s"', (deviceZone, countryCode, currency, timezone) => {
    expect(inferRegion(deviceZone)).toEqual({
      countryCode,
      currency,
      timezone,
    });
  });
});

describe('getRegionDefaults', () => {
  it('uses the main zone when the preferred zone is in another country', () => {
    expect(getRegionDefaults('AU', 'Asia/Tokyo').timezone).toBe(
      'Australia/Sydney',
    );
  });

  it('returns a listed currency and time zone for every listed country', () => {
    const currencies = listCurrencyOptions().map(option => option.value);

    const invalidCountries = listCountryOptions().filter(({ value }) => {
      const { currency, timezone } = getRegionDefaults(value, 'UTC');
      const zones = listTimeZoneOptions(value).map(option => option.value);
      return !currencies.includes(currency) || !zones.includes(timezone);
    });

    expect(invalidCountries).toEqual([]);
  });
});

describe('listTimeZoneOptions', () => {
  it('labels a zone with its city and UTC offset', () => {
    expect(listTimeZoneOptions('IN')).toEqual([
      {
        value: 'Asia/Kolkata',
        label: 'Kolkata',
        description: 'UTC+5:30',
      },
    ]);
  });
});
