import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, type Action } from '../Button';
import { FormScrollView } from '../FormScrollView';
import { Text } from '../Text';
import { layout, SPACING } from '../theme';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onDismiss: () => void;
  ignoresBackdropPress?: boolean;
  /** Rendered without horizontal padding. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions = [],
  dismissLabel,
  onDismiss,
  ignoresBackdropPress,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Overlay label={title} ignoresBackdropPress={ignoresBackdropPress} onDismiss={onDismiss}>
      <FormScrollView>
        <View aria-live="polite" style={[layout.gutter, styles.heading]}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
        </View>
        {children}
      </FormScrollView>
      <View style={[layout.gutter, styles.actions]}>
        {actions.map((action, index) => (
          <Button key={action.label} mode={index === 0 ? 'filled' : 'tonal'} {...action} />
        ))}
        <Button label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  actions: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
