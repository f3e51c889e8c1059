/**
 * Wraps `task` so that it never runs twice at once. Calls during a run share
 * one further run, and resolve when that has finished.
 */
export function createCoalescedTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    return task();
  }

  return () => {
    nextRun ??= currentRun.then(startRun, startRun);
    currentRun = nextRun;
    return nextRun;
  };
}
