import { randomUUID } from 'node:crypto';
import type {
  Attendance,
  AttendancePage,
  Me,
  Member,
  MemberRequest,
  PaymentPage,
  Plan,
  PlanRequest,
  Role,
  Sale,
  SaleRequest,
} from '../../src/api/generated/endpoints';
import { createApiClient, createApiClientFor } from './apiClient';
import type { ApiClient } from './apiClient';

const LOCAL_START_HOUR = 11;
const TIME_ZONE = selectDaytimeZone();

/** Returns a zone in which it is now late morning, so that no test runs across the gym's midnight. */
function selectDaytimeZone(): string {
  // An Etc/GMT name counts hours behind UTC: from -11 to +12 here.
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_START_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export interface TestGym {
  /** Acts as the owner. */
  api: ApiClient;
  ownerEmail: string;
  branchId: string;
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns the date `dayOffset` days from today in the test gyms' time zone, as `YYYY-MM-DD`. */
export function getLocalDate(dayOffset = 0): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
  const date = new Date(today);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

/** Creates an owner whose gym is not set up, and returns their address. */
export async function createOwner(): Promise<string> {
  const email = createUniqueEmail();
  await createApiClient().post('/dev/owners', { email });
  return email;
}

export async function createGym(
  region = { countryCode: 'US', currency: 'USD' },
): Promise<TestGym> {
  const ownerEmail = await createOwner();
  const api = await createApiClientFor(ownerEmail);
  await api.post('/gym', {
    name: 'Ironworks Gym',
    branchName: 'Riverside',
    ...region,
    timezone: TIME_ZONE,
  });
  const { branches } = await api.get<Me>('/me');
  return { api, ownerEmail, branchId: branches[0].id };
}

/** Adds a staff user or trainer to the gym's branch. */
export function createUser(
  gym: TestGym,
  role: Role,
  name = 'Sam Rivera',
): Promise<{ id: string; email: string }> {
  const email = createUniqueEmail();
  return gym.api.post('/users', {
    email,
    name,
    role,
    branchIds: [gym.branchId],
  });
}

export function createPlan(
  gym: TestGym,
  overrides: Partial<PlanRequest> = {},
): Promise<Plan> {
  return gym.api.post('/plans', {
    name: 'Monthly',
    type: 'calendar_month',
    durationValue: 1,
    price: '60.00',
    ...overrides,
  });
}

export function createMember(
  gym: TestGym,
  overrides: Partial<MemberRequest> = {},
): Promise<Member> {
  return gym.api.post('/members', {
    id: randomUUID(),
    branchId: gym.branchId,
    name: 'Ben Okafor',
    phone: '+14155550132',
    ...overrides,
  });
}

type SaleOptions = Omit<SaleRequest, 'id' | 'payment'> & {
  paidAmount?: string;
};

export function sellPlan(
  gym: TestGym,
  { paidAmount, ...sale }: SaleOptions,
): Promise<Sale> {
  return gym.api.post('/memberships', {
    id: randomUUID(),
    ...sale,
    payment: paidAmount && {
      id: randomUUID(),
      amount: paidAmount,
      method: 'cash',
    },
  });
}

/** Sells a plan of 500 to a new member for each of `amounts`, which is what they pay. */
export async function createPayments(
  gym: TestGym,
  amounts: string[],
): Promise<void> {
  const plan = await createPlan(gym, { price: '500.00' });
  for (const paidAmount of amounts) {
    const member = await createMember(gym);
    await sellPlan(gym, { memberId: member.id, planId: plan.id, paidAmount });
  }
}

export async function listPaidAmounts(gym: TestGym): Promise<string[]> {
  const { items } = await gym.api.get<PaymentPage>('/payments');
  return items.map(payment => payment.amount).sort();
}

export async function listAttendance(gym: TestGym): Promise<Attendance[]> {
  return (await gym.api.get<AttendancePage>('/attendance')).items;
}
