import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../ListRow';
import { SPACING } from '../theme';
import { useField, type FieldProps } from './useField';

interface CheckboxRowProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, hint, isChecked, onChange }: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!isChecked)}
    />
  );
}

/** A CheckboxRow aligned with the fields of a form. */
export function CheckboxInput(props: CheckboxRowProps) {
  return (
    <View style={styles.fullBleed}>
      <CheckboxRow {...props} />
    </View>
  );
}

export function CheckboxField<Form extends FieldValues>(props: FieldProps<Form, boolean>) {
  const { value, setValue } = useField<Form, boolean>(props);
  return (
    <CheckboxInput label={props.label} hint={props.hint} isChecked={value} onChange={setValue} />
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
});
