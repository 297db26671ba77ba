import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUndoOffer } from '../../hooks/useUndoOffer';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { MessageContext } from './FeedbackProvider';

/** Shows the undo offer, or else the current transient message, on the focused screen. */
export function MessageBar({ hidesUndo }: { hidesUndo?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const message = useContext(MessageContext);
  const { undoKind, undoLastWrite, dismissUndo } = useUndoOffer();

  const showsUndo = undoKind !== null && !hidesUndo;
  const text = showsUndo ? t(`undo.${undoKind}`) : message;
  useAnnouncement(isFocused ? text : null);
  if (!isFocused || text === null) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="bodyMedium" style={[styles.text, { color: colors.inverseOnSurface }]}>
        {text}
      </Text>
      {showsUndo && (
        <>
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
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
