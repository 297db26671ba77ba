import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { App } from '../src/app/App';
import type { Ports } from '../src/ports';

export function registerApp(ports: Ports): void {
  const Root = () => <App ports={ports} />;
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
