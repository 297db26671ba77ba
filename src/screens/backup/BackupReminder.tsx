import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLedger } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useRead } from '../../hooks/useRead';
import { describeError } from '../../i18n/errorText';
import { dismissBackupReminder, isBackupReminderDue } from '../../ledger/backup/status';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

/** Renders nothing unless a backup is overdue. */
export const BackupReminder = memo(function BackupReminder() {
  const { t } = useTranslation();
  const ledger = useLedger();
  const navigation = useStackNavigation();
  const { showError } = useFeedback();
  const { data: isDue } = useRead(isBackupReminderDue, undefined);
  if (!isDue) return null;

  function dismissReminder() {
    ledger
      .writeMetadata(dismissBackupReminder)
      .catch((error: unknown) => showError(describeError(t, error, 'writeFailed')));
  }

  return (
    <Card label={t('backup.title')}>
      <Text tone="muted">{t('backup.reminder')}</Text>
      <View style={layout.wrapRow}>
        <Button
          mode="tonal"
          label={t('backup.action')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Button label={t('common.dismiss')} onPress={dismissReminder} />
      </View>
    </Card>
  );
});
