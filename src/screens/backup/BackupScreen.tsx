import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useRead } from '../../hooks/useRead';
import { countRecords } from '../../ledger/backup/recordCounts';
import { getLastBackupTime } from '../../ledger/backup/status';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { Notice } from '../../ui/Notice';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { CountsCard } from './CountsCard';
import { useAction } from './useAction';
import { useBackupTask } from './useBackupTask';

export function BackupScreen() {
  const { t } = useTranslation();
  const { formatTimestamp } = useLocalization();
  const { showMessage } = useFeedback();
  const lastBackupTime = useRead(getLastBackupTime, undefined);
  const { data: counts } = useRead(countRecords, undefined);
  const { task, runBackup } = useBackupTask();
  const { runAction, errorText, setErrorText } = useAction();

  async function backUpLedger() {
    const { isSaved } = await runBackup();
    if (isSaved) showMessage(t('backup.saved'));
    else setErrorText(t('backup.notSaved'));
  }

  const footer = (
    <>
      {errorText !== null && <Notice isError message={errorText} />}
      <Button mode="filled" label={t('backup.action')} onPress={() => runAction(backUpLedger)} />
    </>
  );
  return (
    <Screen title={t('backup.title')} hidesUndo footer={footer}>
      <ScrollContent>
        <ReadView result={lastBackupTime}>
          {(time) => (
            <Card label={t('backup.last')}>
              <Text tone="muted">{t('backup.last')}</Text>
              <Text variant="headlineSmall">
                {time === null ? t('settings.noBackup') : formatTimestamp(time)}
              </Text>
            </Card>
          )}
        </ReadView>
        <Text>{t('backup.explanation')}</Text>
        <Notice message={t('backup.notEncrypted')} />
        {counts && <CountsCard title={t('backupCounts.onDevice')} counts={counts} />}
      </ScrollContent>
      <ProgressDialog title={t('backup.progress')} task={task} />
    </Screen>
  );
}
