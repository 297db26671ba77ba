import { useTranslation } from 'react-i18next';
import { useLedger, usePorts, useSettings } from '../../hooks/contexts';
import { useRead } from '../../hooks/useRead';
import { countRecords } from '../../ledger/backup/recordCounts';
import {
  deleteReplacedLedger,
  hasReplacedLedger,
  swapReplacedLedger,
} from '../../ledger/backup/replacedLedger';
import { restoreBackup } from '../../ledger/backup/restoreBackup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { ReplacedLedgerCard } from './ReplacedLedgerCard';
import { BackupPreview, RestoreControls } from './RestoreControls';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen() {
  const { t } = useTranslation();
  const ledger = useLedger();
  const ports = usePorts();
  const { onboarded } = useSettings();
  const { data: deviceCounts } = useRead(countRecords, undefined);
  const { data: hasReplaced, reload } = useRead(hasReplacedLedger, undefined);
  const flow = useRestoreFlow((backup) => restoreBackup(ledger, ports, backup));

  return (
    <Screen
      title={t('restore.title')}
      hidesUndo
      footer={<RestoreControls flow={flow} pickLabel={t('restore.choose')} />}
    >
      {flow.backup ? (
        <ScrollContent>
          {hasReplaced && <Notice isError message={t('restore.deletesEarlierData')} />}
          <BackupPreview backup={flow.backup} deviceCounts={onboarded ? deviceCounts : undefined} />
          {onboarded && <Notice message={t('restore.replacesData')} />}
        </ScrollContent>
      ) : (
        <ScrollContent>
          <Text>{t('restore.explanation')}</Text>
          {hasReplaced && (
            <ReplacedLedgerCard
              onSwap={() => swapReplacedLedger(ledger, ports)}
              onDelete={() => ledger.read(deleteReplacedLedger).then(reload)}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
