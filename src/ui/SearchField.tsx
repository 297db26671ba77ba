import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppIcon } from './AppIcon';
import { IconButton } from './Button';
import { IS_RTL } from './layoutDirection';
import { layout, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING, useAppTheme } from './theme';

// Bounds the number of SQL conditions that a pasted query generates.
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  return (
    <View
      style={[
        layout.row,
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <AppIcon name="magnify" color={colors.onSurfaceVariant} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        disableFullscreenUI
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingStart: SPACING.lg,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: IS_RTL ? 'right' : 'left',
  },
});
