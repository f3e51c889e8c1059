import { createFormatters } from '../formatters';

const india = createFormatters({
  currency: 'INR',
  countryCode: 'IN',
  timezone: 'Asia/Kolkata',
});
const chicago = createFormatters({
  currency: 'USD',
  countryCode: 'US',
  timezone: 'America/Chicago',
});

describe('money formatters', () => {
  it('groups digits by the convention of the country', () => {
    expect(india.formatMoney('1234567.00')).toBe('₹12,34,567.00');
  });

  it('prints the largest amount exactly', () => {
    expect(chicago.formatMoney('9999999999999.99')).toBe(
      '$9,999,999,999,999.99',
    );
  });

  it('omits zero cents from the short form', () => {
    expect(chicago.formatShortMoney('1240.00')).toBe('$1,240');
  });

  it('keeps non-zero cents in the short form', () => {
    expect(chicago.formatShortMoney('1240.50')).toBe('$1,240.50');
  });

  it.each([
    ['800.00', '$800'],
    ['1610.00', '$1.6k'],
    ['2000000.00', '$2M'],
  ])('abbreviates %s as %s', (amount, expectedText) => {
    expect(chicago.formatCompactMoney(amount)).toBe(expectedText);
  });

  it('extracts the currency symbol', () => {
    expect(india.currencySymbol).toBe('₹');
  });
});

describe('date formatters', () => {
  beforeEach(() => jest.setSystemTime(new Date('2026-12-31T20:00:00Z')));

  it("returns today's date in the gym's time zone", () => {
    expect([india.getToday(), chicago.getToday()]).toEqual([
      '2027-01-01',
      '2026-12-31',
    ]);
  });

  it('follows daylight saving time', () => {
    expect(
      ['2027-03-07T21:00:00Z', '2027-03-14T20:00:00Z'].map(chicago.formatTime),
    ).toEqual(['15:00', '15:00']);
  });

  it("formats an instant on the gym's date", () => {
    expect(india.formatDateTime('2026-10-31T23:45:00Z')).toBe(
      '1 Nov 2026, 5:15',
    );
  });

  it('adds the year to a short date only outside the current year', () => {
    expect(['2026-12-28', '2027-01-14'].map(chicago.formatShortDate)).toEqual([
      '28 Dec',
      '14 Jan 2027',
    ]);
  });
});
