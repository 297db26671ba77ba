import { useEffect, useRef, useState } from 'react';
import { usePorts } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { discardStagedBackup } from '../../ledger/backup/restoreBackup';
import { pickAndStageBackup, type StagedBackup } from '../../ledger/backup/stageBackup';
import { useAction } from './useAction';

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Picks and verifies a backup, and passes it to `applyBackup` once the user confirms. */
export function useRestoreFlow(applyBackup: (backup: StagedBackup) => Promise<void>) {
  const ports = usePorts();
  const task = useTask();
  const { runAction, isPending, errorText } = useAction();
  const [backup, setBackup] = useState<StagedBackup | null>(null);
  const pendingRestore = useRef(Promise.resolve());

  useEffect(() => {
    if (!backup) return undefined;
    const discardBackup = () => discardStagedBackup(ports.files, backup);
    // Waits, because the screen can unmount while the directory is being activated.
    return () => void pendingRestore.current.then(discardBackup, discardBackup);
  }, [backup, ports]);

  function pickBackup() {
    runAction(() =>
      task.runTask(async (options) => setBackup(await pickAndStageBackup(ports, options))),
    );
  }

  function confirmRestore(confirmedBackup: StagedBackup) {
    runAction(() => {
      pendingRestore.current = applyBackup(confirmedBackup);
      return pendingRestore.current;
    });
  }

  return {
    task,
    backup,
    errorText,
    isRestoring: isPending && task.progress === null && backup !== null,
    pickBackup,
    confirmRestore,
    cancelRestore: () => setBackup(null),
  };
}
