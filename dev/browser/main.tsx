import { createRoot } from 'react-dom/client';
import { enableDialogKeyboard } from './dialogKeyboard';
import { createBrowserPorts } from './ports';

function getElementById(elementId: string) {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`Missing element: id=${elementId}`);
  return element;
}

const LOCK_NAME = 'ledger';
const appElement = getElementById('app');
const appRoot = createRoot(appElement);
const panelRoot = createRoot(getElementById('panel'));
enableDialogKeyboard(appElement);

// A dynamic import, so that the ports and SQLite's worker start while the app's bundle loads.
const previewModule = import('./renderPreview');

async function startPreview(): Promise<never> {
  const ports = await createBrowserPorts();
  const { renderPreview } = await previewModule;
  await renderPreview(ports, appRoot, panelRoot);
  // The lock is held for as long as this promise is pending, which is until the tab closes.
  return new Promise(() => {});
}

const { held = [] } = await navigator.locks.query();
if (held.some((lock) => lock.name === LOCK_NAME)) {
  appRoot.render(<p>The ledger is open in another tab. Close that tab to continue here.</p>);
}
void navigator.locks.request(LOCK_NAME, startPreview);
