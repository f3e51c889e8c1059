import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatDuration,
  formatRelativeDate,
  formatTimeOfDay,
  getCalendarRange,
  getTodayInZone,
} from '../dates';

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('ends the week on Sunday', () => {
    expect(getCalendarRange('2027-01-10', 'isoWeek')).toEqual({
      from: '2027-01-04',
      to: '2027-01-10',
    });
  });
});

describe('date formatting', () => {
  it('formats a date outside the range of the time zone data', () => {
    expect(formatDate('1961-04-12')).toBe('12 Apr 1961');
  });

  it.each([
    ['2027-01-15', '2027-04-14', '15 Jan – 14 Apr 2027'],
    ['2026-12-15', '2027-01-14', '15 Dec 2026 – 14 Jan 2027'],
    ['2027-01-15', '2027-01-15', '15 Jan 2027'],
  ])('formats %s to %s as "%s"', (from, to, expectedText) => {
    expect(formatDateRange(from, to)).toBe(expectedText);
  });

  it.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-14', 'Thu 14 Jan'],
  ])('formats %s relative to 11 January as "%s"', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-01-11')).toBe(expectedText);
  });

  it('omits the seconds of a time of day', () => {
    expect(formatTimeOfDay('06:30:00')).toBe('6:30');
  });

  it.each([
    [45, '45 min'],
    [119.6, '2 h'],
    [75, '1 h 15 min'],
  ])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
    expect(formatDuration(minuteCount)).toBe(expectedText);
  });
});

describe('getTodayInZone', () => {
  it('changes at midnight in the time zone', () => {
    jest.setSystemTime(new Date('2027-01-11T18:14:59.999Z'));
    expect(getTodayInZone('Asia/Kathmandu')).toBe('2027-01-11');

    jest.advanceTimersByTime(1);

    expect(getTodayInZone('Asia/Kathmandu')).toBe('2027-01-12');
  });

  it('follows a change of time zone within one minute', () => {
    jest.setSystemTime(new Date('2027-01-11T20:00:00Z'));

    expect(['Asia/Tokyo', 'Europe/London'].map(getTodayInZone)).toEqual([
      '2027-01-12',
      '2027-01-11',
    ]);
  });
});
