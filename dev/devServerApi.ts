// The routes that server/dev adds to the API.

export interface DemoAccount {
  email: string;
  name: string;
  label: string;
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned ${response.status}`);
  }
  return (await response.json()) as Body;
}

export function fetchDemoAccounts(serverUrl: string): Promise<DemoAccount[]> {
  return fetchJson(`${serverUrl}/dev/accounts`);
}

/** Resolves to the mail sent to `email`, newest first. */
function fetchMail(serverUrl: string, email: string): Promise<Mail[]> {
  return fetchJson(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);
}

export async function fetchLatestCode(
  serverUrl: string,
  email: string,
): Promise<string | undefined> {
  const mail = await fetchMail(serverUrl, email);
  return mail
    .filter(({ subject }) => /\bcode\b/i.test(subject))
    .map(({ text }) => /\b\d{6}\b/.exec(text)?.[0])
    .find(code => code !== undefined);
}
