import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { layout, SPACING } from './theme';

export function SectionHeading({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={[layout.splitRow, styles.heading]}>
      <Text role="heading" variant="titleMedium" tone="muted" style={layout.shrink}>
        {title}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
});
