import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, SPACING } from './theme';

/** The scrolling body of a Screen that is not a list. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.gutter,
        layout.stack,
        layout.floatingActionClearance,
        styles.content,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
});
