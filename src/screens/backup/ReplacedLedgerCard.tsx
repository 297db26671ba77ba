import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BusyOverlay } from '../../ui/dialogs/BusyOverlay';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useAction } from './useAction';

interface ReplacedLedgerCardProps {
  onSwap: () => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function ReplacedLedgerCard({ onSwap, onDelete }: ReplacedLedgerCardProps) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { runAction, isPending, errorText } = useAction();

  async function confirmSwap() {
    const isConfirmed = await askConfirmation({
      title: t('replacedData.bringBackTitle'),
      message: t('replacedData.bringBackMessage'),
      confirmLabel: t('replacedData.bringBack'),
    });
    if (isConfirmed) runAction(onSwap);
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('replacedData.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && onDelete) runAction(onDelete);
  }

  return (
    <Card label={t('replacedData.title')}>
      <Text role="heading" variant="titleMedium">
        {t('replacedData.title')}
      </Text>
      <Text tone="muted">{t('replacedData.explanation')}</Text>
      {errorText !== null && <Notice isError message={errorText} />}
      <View style={layout.wrapRow}>
        <Button
          mode="tonal"
          label={t('replacedData.bringBack')}
          onPress={() => void confirmSwap()}
        />
        {onDelete && (
          <Button isDestructive label={t('common.delete')} onPress={() => void confirmDeletion()} />
        )}
      </View>
      {isPending && <BusyOverlay label={t('common.loading')} />}
    </Card>
  );
}
