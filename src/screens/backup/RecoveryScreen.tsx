import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePorts } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { recoverFromDirectory, shareLedgerFiles } from '../../ledger/backup/recovery';
import { getReplacedDirectory, hasReplacedLedger } from '../../ledger/backup/replacedLedger';
import { Card } from '../../ui/Card';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { describeFatalError } from './errorText';
import { ReplacedLedgerCard } from './ReplacedLedgerCard';
import { BackupPreview, RestoreControls } from './RestoreControls';
import { useAction } from './useAction';
import { useRestoreFlow } from './useRestoreFlow';

interface RecoveryScreenProps {
  error: unknown;
  onReopen: () => void;
}

function RecoveryOptions({ error, onReopen }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const ports = usePorts();
  const task = useTask();
  const { runAction, errorText } = useAction();
  const shareFiles = () => task.runTask((options) => shareLedgerFiles(ports, options));
  return (
    <>
      <Text>{describeFatalError(t, error)}</Text>
      <Card isList>
        <ListRow icon="refresh" title={t('common.retry')} onPress={onReopen} />
        <ListRow
          icon="share-variant-outline"
          title={t('recovery.share')}
          subtitle={t('recovery.shareHint')}
          onPress={() => runAction(shareFiles)}
        />
      </Card>
      {errorText !== null && <Notice isError message={errorText} />}
      <ProgressDialog title={t('recovery.preparing')} task={task} />
    </>
  );
}

/** Shown in place of the navigator, so it has neither a ledger nor navigation. */
export function RecoveryScreen({ error, onReopen }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const ports = usePorts();
  const { data: hasReplaced } = useQuery({
    queryKey: ['recovery'],
    queryFn: () => hasReplacedLedger(ports),
  });
  const reopenDirectory = (directory: string) =>
    recoverFromDirectory(ports.files, directory).then(onReopen);
  const flow = useRestoreFlow((backup) => reopenDirectory(backup.directory));

  return (
    <SafeAreaView style={[layout.fill, layout.contentColumn]}>
      <ScreenHeader title={flow.backup ? t('restore.title') : t('recovery.title')} />
      {flow.backup ? (
        <ScrollContent>
          {hasReplaced && <Notice isError message={t('restore.deletesEarlierData')} />}
          <BackupPreview backup={flow.backup} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <RecoveryOptions error={error} onReopen={onReopen} />
          {hasReplaced && (
            <ReplacedLedgerCard onSwap={() => getReplacedDirectory(ports).then(reopenDirectory)} />
          )}
        </ScrollContent>
      )}
      <View style={[layout.gutter, styles.footer]}>
        <RestoreControls flow={flow} pickLabel={t('restore.title')} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACING.sm, gap: SPACING.sm },
});
