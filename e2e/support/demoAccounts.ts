import accounts from '../../dev/demo-accounts.json';

/** Returns the address of the account with `key` in dev/demo-accounts.json. */
export function getDemoEmail(key: string): string {
  const account = accounts.find(candidate => candidate.key === key);
  if (account === undefined) {
    throw new Error(`dev/demo-accounts.json has no account with key ${key}`);
  }
  return account.email;
}

export const DEMO_OWNER = getDemoEmail('owner');
