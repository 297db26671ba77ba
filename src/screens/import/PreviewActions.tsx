import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasUnansweredQuestion } from '../../ledger/import/preview';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/theme';
import { useExceededLimits } from './useExceededLimits';
import type { ImportDraft } from './useImport';

interface PreviewActionsProps {
  draft: ImportDraft;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PreviewActions({
  draft: { preview, choices },
  onConfirm,
  onCancel,
}: PreviewActionsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [exceededLimit] = useExceededLimits(preview);

  const mainAction = exceededLimit
    ? {
        label: t('importing.upgrade'),
        onPress: () => navigation.navigate('Paywall', { blockedAction: exceededLimit.kind }),
      }
    : { label: t('importing.confirm', { count: preview.newRows.length }), onPress: onConfirm };
  const isDisabled = hasUnansweredQuestion(preview, choices) || preview.newRows.length === 0;

  return (
    <View style={layout.wrapRow}>
      <Button label={t('common.cancel')} style={layout.grow} onPress={onCancel} />
      <Button
        mode="filled"
        label={isDisabled ? t('importing.title') : mainAction.label}
        disabled={isDisabled}
        onPress={mainAction.onPress}
        style={[layout.grow, layout.shrink]}
      />
    </View>
  );
}
