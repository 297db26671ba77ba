import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from './AppIcon';
import { IconButton, type Action } from './Button';
import { MenuDialog } from './dialogs/MenuDialog';
import { useInitialFocus } from './dialogs/useInitialFocus';
import { Text } from './Text';
import { MAX_PINNED_FONT_SCALE, SPACING } from './theme';

/** The average at the full title size, in dp. */
const TITLE_CHARACTER_WIDTH = 11;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: (Action & { icon: IconName })[];
  /** Listed behind the overflow button. */
  menuActions?: Action[];
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  onBack?: () => void;
  /** Moves the screen reader's focus to the title. The navigator does this for a screen. */
  autoFocus?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  actions = [],
  menuActions,
  onClose,
  onBack,
  autoFocus = false,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isLongTitle = title.length * TITLE_CHARACTER_WIDTH * fontScale > width;
  return (
    <View style={styles.header}>
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      {onBack && !onClose && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      )}
      <View
        {...useInitialFocus(autoFocus)}
        style={[styles.titles, !onBack && !onClose && styles.leadingTitles]}
      >
        <Text
          role="heading"
          variant={isLongTitle ? 'titleMedium' : 'titleLarge'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="bodyMedium"
            tone="primary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {menuActions && (
        <IconButton
          icon="dots-vertical"
          label={t('common.moreActions')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {menuActions && isMenuOpen && (
        <MenuDialog title={title} actions={menuActions} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { fontWeight: '500' },
  titles: { flex: 1, padding: SPACING.xs, marginEnd: SPACING.xs },
  leadingTitles: { paddingHorizontal: SPACING.md },
});
