import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppIcon } from './AppIcon';
import { Text } from './Text';
import { layout, RADIUS, SPACING, useAppTheme } from './theme';

/** An inline message. Screen readers announce an error when it appears. */
export function Notice({ message, isError }: { message: string; isError?: boolean }) {
  const { colors } = useAppTheme();
  const color = isError ? colors.onErrorContainer : colors.onSecondaryContainer;
  const backgroundColor = isError ? colors.errorContainer : colors.secondaryContainer;
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : undefined}
      style={[layout.row, styles.notice, { backgroundColor }]}
    >
      <AppIcon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        size={20}
        color={color}
      />
      <Text variant="bodyMedium" style={[layout.fill, { color }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.field },
});
