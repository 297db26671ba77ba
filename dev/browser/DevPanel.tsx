import { requestStartupAction } from './startupActions';

export function DevPanel({ actionError }: { actionError: string | null }) {
  return (
    <>
      <h2>Development</h2>
      <button onClick={() => requestStartupAction('loadSample')}>Load sample ledger</button>
      <button onClick={() => requestStartupAction('reinstallApp')}>
        Reinstall (erases the ledger)
      </button>
      {actionError && <p role="alert">{actionError}</p>}
    </>
  );
}
