import { createBrowserPorts } from './ports';

// The dynamic import lets the ports, and SQLite's worker, start while the app's bundle loads.
void Promise.all([import('./startPreview'), createBrowserPorts()]).then(
  ([{ startPreview }, ports]) => startPreview(ports),
);
