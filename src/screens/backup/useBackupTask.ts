import { useLedger, usePorts } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { saveBackup } from '../../ledger/backup/saveBackup';

export function useBackupTask() {
  const ledger = useLedger();
  const ports = usePorts();
  const task = useTask();

  /** Both fields are true if the user cancels while the system is already copying the file. */
  async function runBackup() {
    const result = { isSaved: false, isCancelled: true };
    await task.runTask(async (options) => {
      result.isSaved = (await saveBackup(ledger, ports, options)) === 'saved';
      result.isCancelled = !result.isSaved || Boolean(options.signal?.aborted);
    });
    return result;
  }

  return { task, runBackup };
}
