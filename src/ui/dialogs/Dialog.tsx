import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button, type Action } from '../Button';
import { PinnedContent } from '../fontScale';
import { FormScrollView, type FormScrollViewProps } from '../FormScrollView';
import { Text } from '../Text';
import { layout, SPACING } from '../theme';
import { Overlay } from './Overlay';
import { useInitialFocus } from './useInitialFocus';

interface DialogProps extends Pick<FormScrollViewProps, 'initialViewRef'> {
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
  /** Shares a row with the dismiss button. */
  shortcut?: Action;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onDismiss: () => void;
  ignoresBackdropPress?: boolean;
  /** Rendered without horizontal padding. */
  children?: ReactNode;
}

function DialogHeading({ title, message }: Pick<DialogProps, 'title' | 'message'>) {
  return (
    <View {...useInitialFocus()} style={[layout.gutter, styles.heading]}>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      {message ? <Text tone="muted">{message}</Text> : null}
    </View>
  );
}

export function Dialog({
  title,
  message,
  actions = [],
  shortcut,
  dismissLabel,
  onDismiss,
  ignoresBackdropPress,
  initialViewRef,
  children,
}: DialogProps) {
  const { t } = useTranslation();

  return (
    <Overlay label={title} ignoresBackdropPress={ignoresBackdropPress} onDismiss={onDismiss}>
      <FormScrollView initialViewRef={initialViewRef}>
        <DialogHeading key={title} title={title} message={message} />
        {children}
      </FormScrollView>
      {children && <Divider />}
      <PinnedContent>
        <View style={[layout.gutter, styles.actions]}>
          {actions.map((action, index) => (
            <Button key={action.label} mode={index === 0 ? 'filled' : 'tonal'} {...action} />
          ))}
          <View style={layout.wrapRow}>
            <Button
              label={dismissLabel ?? t('common.cancel')}
              style={layout.grow}
              onPress={onDismiss}
            />
            {shortcut && <Button mode="tonal" style={layout.grow} {...shortcut} />}
          </View>
        </View>
      </PinnedContent>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  title: { fontWeight: '500' },
  actions: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
