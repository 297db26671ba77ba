import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLedger, usePorts } from '../../hooks/contexts';
import { useRead } from '../../hooks/useRead';
import { deleteAllData } from '../../ledger/backup/deleteAllData';
import { countRecords } from '../../ledger/backup/recordCounts';
import { Button } from '../../ui/Button';
import { BusyOverlay } from '../../ui/dialogs/BusyOverlay';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { CheckboxField } from '../../ui/fields/CheckboxField';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { foldText } from '../../values/foldedText';
import { CountsCard } from './CountsCard';
import { useAction } from './useAction';
import { useBackupTask } from './useBackupTask';

export function DeleteAllDataScreen() {
  const { t } = useTranslation();
  const ledger = useLedger();
  const ports = usePorts();
  const { data: counts } = useRead(countRecords, undefined);
  const { task, runBackup } = useBackupTask();
  const { runAction, isPending, errorText, setErrorText } = useAction();
  const { control } = useForm({ defaultValues: { backsUpFirst: true, typedWord: '' } });
  const [backsUpFirst, typedWord] = useWatch({ control, name: ['backsUpFirst', 'typedWord'] });
  const word = t('deleteAll.word');

  async function backUpAndDelete() {
    if (backsUpFirst) {
      const { isSaved, isCancelled } = await runBackup();
      if (!isSaved) setErrorText(t('deleteAll.backupNotSaved'));
      if (!isSaved || isCancelled) return;
    }
    await deleteAllData(ledger, ports);
  }

  const footer = (
    <>
      {errorText !== null && <Notice isError message={errorText} />}
      <Button
        mode="filled"
        isDestructive
        label={t('deleteAll.title')}
        disabled={foldText(typedWord.trim()) !== foldText(word)}
        onPress={() => runAction(backUpAndDelete)}
      />
    </>
  );
  return (
    <Screen title={t('deleteAll.title')} hidesUndo footer={footer}>
      <ScrollContent>
        <Text>{t('deleteAll.warning')}</Text>
        <CheckboxField control={control} name="backsUpFirst" label={t('deleteAll.backUpFirst')} />
        <TextField
          control={control}
          name="typedWord"
          label={t('deleteAll.typeWord', { word })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {counts && <CountsCard title={t('backupCounts.onDevice')} counts={counts} />}
      </ScrollContent>
      <ProgressDialog title={t('backup.progress')} task={task} />
      {isPending && task.progress === null && <BusyOverlay label={t('deleteAll.progress')} />}
    </Screen>
  );
}
