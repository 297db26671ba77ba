import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { DevPanel } from './DevPanel';
import { enableDialogKeyboard } from './dialogKeyboard';
import { applyLayoutDirection } from './layoutDirection';
import { createBrowserPorts } from './ports';
import { runPendingStartupAction } from './startupActions';

function getElementById(elementId: string) {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`Missing element: id=${elementId}`);
  return element;
}

const LOCK_NAME = 'ledger';
const appElement = getElementById('app');
const appRoot = createRoot(appElement);
enableDialogKeyboard(appElement);

async function startPreview(): Promise<never> {
  const ports = await createBrowserPorts();
  const actionError = await runPendingStartupAction(ports);
  // react-native-web resolves start and end styles from the nearest View with a `dir` prop.
  const rootProps = { dir: applyLayoutDirection(), style: { flex: 1 } };
  const { App } = await import('../../src/app/App');
  appRoot.render(
    <View {...rootProps}>
      <App ports={ports} />
    </View>,
  );
  createRoot(getElementById('panel')).render(
    <DevPanel purchases={ports.purchases} actionError={actionError} />,
  );
  // The lock is held for as long as this promise is pending, which is until the tab closes.
  return new Promise(() => {});
}

const { held = [] } = await navigator.locks.query();
if (held.some((lock) => lock.name === LOCK_NAME)) {
  appRoot.render(<p>The ledger is open in another tab. Close that tab to continue here.</p>);
}
void navigator.locks.request(LOCK_NAME, startPreview);
