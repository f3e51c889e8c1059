import { useState } from 'react';
import type { ReactElement } from 'react';
import { App } from '../../src/App';
import { createStore } from '../../src/store';
import { createBrowserServices } from '../stand-ins';

export function PhonePreview({
  serverUrl,
}: {
  serverUrl: string;
}): ReactElement {
  const [services] = useState(() => createBrowserServices(serverUrl));
  const [store] = useState(() => createStore(services));
  return (
    <>
      <App services={services} store={store} />
      <div className="status-bar" aria-hidden>
        9:41
        <span className="battery" />
      </div>
    </>
  );
}
