import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../hooks/useTask';
import { Button } from '../../ui/Button';
import { ProgressDialog } from '../../ui/dialogs/ProgressDialog';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { layout } from '../../ui/theme';

interface ShareScreenProps {
  title: string;
  task: Task;
  /** Defaults to "Share". */
  shareLabel?: string;
  onShare: () => void;
  secondaryButton?: ReactNode;
  children: ReactNode;
}

export function ShareScreen({
  title,
  task,
  shareLabel,
  onShare,
  secondaryButton,
  children,
}: ShareScreenProps) {
  const { t } = useTranslation();
  const footer = (
    <View style={layout.wrapRow}>
      {secondaryButton}
      <Button
        mode="filled"
        icon="share-variant-outline"
        label={shareLabel ?? t('sharing.share')}
        style={layout.grow}
        onPress={onShare}
      />
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
      <ProgressDialog title={t('sharing.preparing')} task={task} />
    </Screen>
  );
}
