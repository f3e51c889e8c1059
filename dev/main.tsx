import { createRoot } from 'react-dom/client';
import './preview/preview.css';

const serverUrl = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8080';
const root = createRoot(document.getElementById('root')!);

// A wide window shows this page again in a phone-sized iframe, so that the app's
// window dimensions and modals are those of a phone.
if (window.matchMedia('(min-width: 800px)').matches) {
  const { DesktopPreview } = await import('./preview/DesktopPreview');
  root.render(<DesktopPreview serverUrl={serverUrl} />);
} else {
  await import('./preview/platformConstants');
  await import('./preview/fontScale');
  const { PhonePreview } = await import('./preview/PhonePreview');
  root.render(<PhonePreview serverUrl={serverUrl} />);
}
