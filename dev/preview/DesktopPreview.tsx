import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { fetchDemoAccounts, fetchLatestCode } from '../devServerApi';
import type { DemoAccount } from '../devServerApi';

const POLL_INTERVAL_MS = 1000;

type AccountWithCode = DemoAccount & { code?: string };

async function fetchAccountsWithCodes(
  serverUrl: string,
): Promise<AccountWithCode[]> {
  const accounts = await fetchDemoAccounts(serverUrl);
  return Promise.all(
    accounts.map(async account => ({
      ...account,
      code: await fetchLatestCode(serverUrl, account.email),
    })),
  );
}

function CopyButton({ text }: { text: string }): ReactElement {
  return (
    <button title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

export function DesktopPreview({
  serverUrl,
}: {
  serverUrl: string;
}): ReactElement {
  const [accounts, setAccounts] = useState<AccountWithCode[]>([]);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    function updateAccounts(): void {
      fetchAccountsWithCodes(serverUrl).then(newAccounts => {
        setAccounts(newAccounts);
        setError(null);
      }, setError);
    }
    updateAccounts();
    const timer = setInterval(updateAccounts, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl]);

  return (
    <main className="desktop">
      <iframe className="phone" title="Frontrack" src="/" />
      <aside>
        <h1>Demo accounts</h1>
        <p>
          Enter an address in the app, and its one-time code appears here. Click
          either to copy it.
        </p>
        {error !== null && (
          <p role="alert">
            Cannot reach {serverUrl}: {String(error)}
          </p>
        )}
        <ul>
          {accounts.map(({ email, name, label, code }) => (
            <li key={email}>
              <div>
                <strong>{label}</strong> · {name}
                <CopyButton text={email} />
              </div>
              <output>{code && <CopyButton text={code} />}</output>
            </li>
          ))}
        </ul>
      </aside>
    </main>
  );
}
