import { listPeriodGroups } from '../periodGroups';

const TODAY = '2027-02-11';

it('lists the months from the first date to today, by year', () => {
  const groups = listPeriodGroups('month', TODAY, '2026-11-20');

  expect(groups).toMatchObject([
    { title: '2027', options: [{ label: 'Jan' }, { label: 'Feb' }] },
    { title: '2026', options: [{ label: 'Nov' }, { label: 'Dec' }] },
  ]);
});

it('lists the years back to that of the first date', () => {
  const [{ options }] = listPeriodGroups('year', TODAY, '2026-11-20');

  expect(options).toEqual([
    { value: '2027-01-01', label: '2027' },
    { value: '2026-01-01', label: '2026' },
  ]);
});
