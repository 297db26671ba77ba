import { useLocalization } from '../../hooks/contexts';
import { useRead } from '../../hooks/useRead';
import { getLastBackupTime } from '../../ledger/backup/status';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { SettingsSection } from './SettingsSection';

function useLastBackupText(): string | undefined {
  const { t, formatTimestamp } = useLocalization();
  const { data: lastBackupAt } = useRead(getLastBackupTime, undefined);
  if (lastBackupAt === undefined) return undefined;
  return lastBackupAt === null
    ? t('settings.noBackup')
    : t('settings.lastBackup', { date: formatTimestamp(lastBackupAt) });
}

export function RecordsSection() {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <SettingsSection title={t('settings.records')}>
      <ListRow
        icon="content-save-outline"
        title={t('settings.backUp')}
        subtitle={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="backup-restore"
        title={t('settings.restoreBackup')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="tray-arrow-up"
        title={t('export.title')}
        onPress={() => navigation.navigate('Export', {})}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('settings.import')}
        onPress={() => navigation.navigate('Import', {})}
      />
      <ListRow
        isDestructive
        icon="delete-forever-outline"
        title={t('settings.deleteAllData')}
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </SettingsSection>
  );
}
