import { randomUUID } from 'node:crypto';
import type {
  Attendance,
  Member,
  Payment,
} from '../../src/api/generated/endpoints';
import type { MutationDraft } from '../../src/store/offline/queuedMutation';
import {
  createMember,
  createTokens,
  expect,
  getLocalDate,
  test,
} from '../support';
import type { TestGym } from '../support';
import { FaultyPhone } from '../support/FaultyPhone';
import type { Fault } from '../support/FaultyPhone';
import { createDebtor } from '../support/offlineSteps';

const SEED = 20270110;
const ITEM_COUNT = 200;
const STEP_MS = 10 * 60_000;
const FAULTS: Fault[] = [
  'lost_request',
  'lost_response',
  'error_before_save',
  'error_after_save',
  'expired_token',
  'crash_before_response',
];

/** Returns a Lehmer generator of integers from 0 to `limit` - 1. */
function createRandom(seed: number) {
  let state = seed;
  return (limit: number) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

function buildDraft(
  kind: MutationDraft['kind'],
  { id: memberId, name, branchId }: Member,
  fields: object,
) {
  return {
    kind,
    request: { id: randomUUID(), memberId, ...fields },
    member: { name, photoId: null, branchId },
  } as MutationDraft;
}

function buildPayment(member: Member, amount: string, time = new Date()) {
  return buildDraft('payment', member, {
    branchId: member.branchId,
    amount,
    method: 'cash',
    paidAt: time.toISOString(),
  });
}

async function listItems<Item>(gym: TestGym, path: string) {
  return (await gym.api.get<{ items: Item[] }>(path)).items;
}

function listIds(drafts: MutationDraft[]) {
  return drafts.map(draft => draft.request.id).sort();
}

test('500 and 900 are saved once each and 700 is not saved, through a deletion, an expired token, a restart and a lost response', async ({
  gym,
}) => {
  const phone = new FaultyPhone(await createTokens(gym.ownerEmail));
  const payers = [];
  for (const amount of ['500.00', '700.00', '900.00']) {
    const payer = await createMember(gym);
    await phone.submitOffline(buildPayment(payer, amount));
    payers.push(payer);
  }
  await gym.api.delete(`/members/${payers[1].id}`);
  phone.expireAccessToken();
  phone.restart();
  // The first attempt meets the expired token; the response after the refresh is lost.
  const faults: (Fault | undefined)[] = [undefined, 'lost_response'];
  phone.selectFault = path =>
    path === '/payments' ? faults.shift() : undefined;

  await phone.flushUntilSettled();

  const payments = await listItems<Payment>(gym, '/payments');
  expect(payments.map(({ amount }) => amount).sort()).toEqual([
    '500.00',
    '900.00',
  ]);
  expect(await phone.listStoredMutations()).toMatchObject([
    { request: { amount: '700.00' }, rejection: { code: 'not_found' } },
  ]);
});

test('each of 200 items ends on the server exactly once or in Not saved, through seeded faults', async ({
  gym,
}) => {
  test.slow();
  const getRandom = createRandom(SEED);
  const members = await Promise.all(
    ['A', 'B', 'C', 'D', 'E', 'F'].map(name =>
      createDebtor(gym, name, '60.00', getLocalDate(-5)),
    ),
  );
  const memberWithoutPlan = await createMember(gym, { name: 'No plan' });
  const deletedMember = await createMember(gym, { name: 'Deleted' });
  await gym.api.delete(`/members/${deletedMember.id}`);
  const phone = new FaultyPhone(await createTokens(gym.ownerEmail));
  const injectedFaults = new Set<Fault | undefined>();
  phone.selectFault = () => {
    const fault = FAULTS[getRandom(FAULTS.length * 3)];
    injectedFaults.add(fault);
    return fault;
  };

  const accepted: MutationDraft[] = [];
  const refused: MutationDraft[] = [];
  const startMs = Date.now() - (ITEM_COUNT + 1) * STEP_MS;
  const getNextTime = () =>
    new Date(startMs + (accepted.length + refused.length) * STEP_MS);
  const buildCheckIn = (member: Member) =>
    buildDraft('check_in', member, {
      branchId: gym.branchId,
      checkIn: getNextTime().toISOString(),
    });
  async function submit(list: MutationDraft[], draft: MutationDraft) {
    list.push(draft);
    await phone.submitOffline(draft);
  }
  while (accepted.length + refused.length < ITEM_COUNT) {
    const member = members[getRandom(members.length)];
    const isLast = accepted.length + refused.length === ITEM_COUNT - 1;
    const choice = getRandom(10);
    if (choice === 0) {
      await submit(refused, buildPayment(deletedMember, '5.00', getNextTime()));
    } else if (choice === 1) {
      await submit(refused, buildCheckIn(memberWithoutPlan));
    } else if (choice < 5 && !isLast) {
      await submit(accepted, buildCheckIn(member));
      const checkOut = getNextTime().toISOString();
      await submit(accepted, buildDraft('check_out', member, { checkOut }));
    } else {
      const amount = `${1 + getRandom(99)}.00`;
      await submit(accepted, buildPayment(member, amount, getNextTime()));
    }
    if (getRandom(8) === 0) {
      await phone.flush();
    } else if (getRandom(20) === 0) {
      phone.restart();
    }
  }
  await phone.flushUntilSettled();
  phone.stop();

  const payments = await listItems<Payment>(gym, '/payments?limit=200');
  const attendance = await Promise.all(
    members.map(({ id }) =>
      listItems<Attendance>(gym, `/attendance?memberId=${id}&limit=200`),
    ),
  );
  const filterAccepted = (kind: MutationDraft['kind']) =>
    accepted.filter(draft => draft.kind === kind);
  expect([...injectedFaults]).toEqual(expect.arrayContaining(FAULTS));
  expect(payments.map(({ id }) => id).sort()).toEqual(
    listIds(filterAccepted('payment')),
  );
  expect(
    attendance
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(listIds(filterAccepted('check_in')));
  expect(
    attendance
      .flat()
      .map(({ checkOut }) => Date.parse(checkOut!))
      .sort(),
  ).toEqual(
    filterAccepted('check_out')
      .map(({ request }) => Date.parse(request.checkOut as string))
      .sort(),
  );
  expect(listIds(await phone.listStoredMutations())).toEqual(listIds(refused));
});
