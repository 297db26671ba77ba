import { render, screen } from '@testing-library/react-native';
import { App } from '../../../src/app/App';
import { TAB_ROLE } from './actions';
import { createOnboardedLedger, createPorts } from './phoneLedger';

export function launchNewInstall() {
  render(<App ports={createPorts()} />);
}

/** Opens the Dashboard of a ledger that `seedLedger(ledger, ports)` has filled. */
export async function launchWithLedger(seedLedger = async () => {}) {
  const { ledger, ports } = await createOnboardedLedger();
  await seedLedger(ledger, ports);
  await ledger.close();
  render(<App ports={ports} />);
  await screen.findByRole(TAB_ROLE, { selected: true });
  return ports;
}
