import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { layout, SPACING } from './theme';

/** The scrolling body of a Screen that is not a list. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <FormScrollView
      contentContainerStyle={[
        layout.gutter,
        layout.stack,
        layout.floatingActionClearance,
        styles.content,
      ]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
});
