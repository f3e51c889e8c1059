import type { Me } from '../../src/api/generated/endpoints';
import type { TestGym } from './gym';

const DAY_MS = 24 * 60 * 60_000;

async function getGymId(gym: TestGym): Promise<string | undefined> {
  return (await gym.api.get<Me>('/me')).gym?.id;
}

/** Runs the jobs of `gym` alone, as they would run `dayOffset` days from now. */
export async function runJobs(gym: TestGym, dayOffset = 0): Promise<void> {
  await gym.api.post('/dev/job-runs', {
    gymId: await getGymId(gym),
    time: new Date(Date.now() + dayOffset * DAY_MS).toISOString(),
  });
}

export async function listPushTitles(gym: TestGym): Promise<string[]> {
  const gymId = await getGymId(gym);
  const pushes =
    await gym.api.get<{ gymId: string; title: string }[]>('/dev/pushes');
  return pushes.filter(push => push.gymId === gymId).map(push => push.title);
}
