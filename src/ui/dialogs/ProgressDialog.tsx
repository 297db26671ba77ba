import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Task } from '../../hooks/useTask';
import { layout, SPACING } from '../theme';
import { Dialog } from './Dialog';

/** Open while `task` runs. Dismissing it cancels the task. */
export function ProgressDialog({ title, task }: { title: string; task: Task }) {
  if (task.progress === null) return null;
  return (
    <Dialog title={title} ignoresBackdropPress onDismiss={task.cancelTask}>
      <View style={[layout.gutter, styles.track]}>
        <ProgressBar aria-label={title} animatedValue={task.progress} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
