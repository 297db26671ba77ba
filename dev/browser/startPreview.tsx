// Imported first, because the app and its libraries read the direction when they are evaluated.
import './configureI18nManager';
import { createRoot, type Root } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../src/app/App';
import type { Ports } from '../../src/ports';
import { DevPanel } from './DevPanel';
import { enableDialogKeyboard } from './dialogKeyboard';
import { LAUNCH_DIRECTION } from './layoutDirection';
import { runPendingStartupAction } from './startupActions';

const LOCK_NAME = 'ledger';

function getElementById(elementId: string) {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`Missing element: id=${elementId}`);
  return element;
}

async function renderApp(appRoot: Root, ports: Ports): Promise<never> {
  const actionError = await runPendingStartupAction(ports);
  // react-native-web resolves start and end styles from the nearest View with a `dir` prop.
  const rootProps = { dir: LAUNCH_DIRECTION, style: { flex: 1 } };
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

export async function startPreview(ports: Ports): Promise<void> {
  const appElement = getElementById('app');
  const appRoot = createRoot(appElement);
  enableDialogKeyboard(appElement);

  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === LOCK_NAME)) {
    appRoot.render(<p>The ledger is open in another tab. Close that tab to continue here.</p>);
  }
  await navigator.locks.request(LOCK_NAME, () => renderApp(appRoot, ports));
}
