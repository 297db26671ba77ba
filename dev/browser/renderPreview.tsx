// Imported first, because the app and its libraries read the direction when they are evaluated.
import './configureI18nManager';
import type { Root } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../src/app/App';
import type { Ports } from '../../src/ports';
import { DevPanel } from './DevPanel';
import { LAUNCH_DIRECTION } from './layoutDirection';
import { runPendingStartupAction } from './startupActions';

export async function renderPreview(ports: Ports, appRoot: Root, panelRoot: Root): Promise<void> {
  const actionError = await runPendingStartupAction(ports);
  // react-native-web resolves start and end styles from the nearest View with a `dir` prop.
  const rootProps = { dir: LAUNCH_DIRECTION, style: { flex: 1 } };
  appRoot.render(
    <View {...rootProps}>
      <App ports={ports} />
    </View>,
  );
  panelRoot.render(<DevPanel purchases={ports.purchases} actionError={actionError} />);
}
