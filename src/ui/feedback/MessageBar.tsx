import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { MessageContext } from './FeedbackProvider';

function StatusRow({ text, children }: { text: string; children?: ReactNode }) {
  const { colors } = useAppTheme();
  useAnnouncement(text);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="bodyMedium" style={[styles.text, { color: colors.inverseOnSurface }]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

/** Shows the current transient message and the undo offer, on the focused screen. */
export function MessageBar({ hidesUndo }: { hidesUndo?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const message = useContext(MessageContext);
  const { undoKind, undoLastWrite, dismissUndo } = useUndoOffer();
  if (!isFocused) return null;

  return (
    <>
      {message !== null && <StatusRow text={message} />}
      {undoKind !== null && !hidesUndo && (
        <StatusRow text={t(`undo.${undoKind}`)}>
          <View style={styles.actions}>
            <Touchable onPress={undoLastWrite}>
              <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
                {t('undo.action')}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              color={colors.inverseOnSurface}
              onPress={dismissUndo}
            />
          </View>
        </StatusRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
