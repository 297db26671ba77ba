import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import type { RecordCounts } from '../../ledger/backup/recordCounts';
import type { StagedBackup } from '../../ledger/backup/stageBackup';
import { Button } from '../../ui/Button';
import { BusyOverlay } from '../../ui/dialogs/BusyOverlay';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { Notice } from '../../ui/Notice';
import { CountsCard } from './CountsCard';
import type { RestoreFlow } from './useRestoreFlow';

export function BackupPreview(props: { backup: StagedBackup; deviceCounts?: RecordCounts }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useLocalization();
  const title = t('restore.backupDate', { date: formatTimestamp(props.backup.createdAt) });
  return (
    <CountsCard title={title} counts={props.backup.counts} deviceCounts={props.deviceCounts} />
  );
}

/** The buttons, error and progress of a restore. It works without an open ledger. */
export function RestoreControls({ flow, pickLabel }: { flow: RestoreFlow; pickLabel: string }) {
  const { t } = useTranslation();
  const { backup } = flow;
  return (
    <>
      {flow.errorText !== null && <Notice isError message={flow.errorText} />}
      {backup ? (
        <>
          <Button
            mode="filled"
            label={t('restore.action')}
            onPress={() => flow.confirmRestore(backup)}
          />
          <Button label={t('common.cancel')} onPress={flow.cancelRestore} />
        </>
      ) : (
        <Button mode="filled" label={pickLabel} onPress={flow.pickBackup} />
      )}
      <ProgressDialog title={t('restore.checking')} task={flow.task} />
      {flow.isRestoring && <BusyOverlay label={t('restore.progress')} />}
    </>
  );
}
