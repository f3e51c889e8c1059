import { api } from '../../../api';
import {
  buildId,
  buildMember,
  createTestStore,
  TEST_NOW,
} from '../../../test-utils';
import {
  buildDirectoryChanges,
  setOnline,
  syncDirectory,
} from '../../../test-utils/offlineFixtures';
import { moment } from '../../../utils';
import { searchDirectory } from '../directorySearch';

const MEMBER_COUNT = 100;
const members = Array.from({ length: MEMBER_COUNT }, (_, index) =>
  buildMember({ id: buildId(index), name: `Member ${index}` }),
);

/** Returns the search function of an offline desk whose first search has prepared the keys. */
async function createOfflineSearch() {
  const context = await createTestStore();
  await syncDirectory(context, buildDirectoryChanges(members));
  await setOnline(context, false);
  const searchMembers = (search: string) =>
    context.store
      .dispatch(api.endpoints.listMembers.initiate({ search }))
      .unwrap();
  await searchMembers('m');
  return searchMembers;
}

beforeEach(() => jest.setSystemTime(TEST_NOW));
afterEach(() => jest.restoreAllMocks());

it('reads each prepared key once', () => {
  const readKey = jest.fn(() => 'member');
  const entries = members.map(member => ({
    member,
    get nameKey() {
      return readKey();
    },
  }));

  searchDirectory(entries, { search: 'nobody' }, 50);

  expect(readKey).toHaveBeenCalledTimes(MEMBER_COUNT);
});

it('normalizes only the typed text', async () => {
  const searchMembers = await createOfflineSearch();
  const normalize = jest.spyOn(String.prototype, 'normalize');

  await searchMembers('member 99');

  expect(normalize).toHaveBeenCalledTimes(1);
});

it('formats and parses no date', async () => {
  const searchMembers = await createOfflineSearch();
  const spies = [
    jest.spyOn(moment.fn, 'format'),
    jest.spyOn(moment, 'utc'),
    jest.spyOn(moment, 'tz'),
    jest.spyOn(Date, 'parse'),
  ];

  const { items } = await searchMembers('member 99');

  expect(items).toHaveLength(1);
  spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
});
