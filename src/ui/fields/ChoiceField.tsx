import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../dialogs/OptionDialog';
import { Text } from '../Text';
import { RADIUS, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChoiceInputProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

/** A radio group of a few short options, laid out as segments that wrap. */
export function ChoiceInput<Value extends string>({
  options,
  value,
  onSelect,
  ...frameProps
}: ChoiceInputProps<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <FieldFrame isGroup {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.segment, isSelected ? selectedStyle : unselectedStyle]}
            >
              <Text variant="labelLarge" style={isSelected && { color: colors.onPrimary }}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

export function ChoiceField<Form extends FieldValues>({
  options,
  ...props
}: FieldProps<Form, string> & { options: readonly Option<string>[] }) {
  const { value, setValue, error } = useField<Form, string>(props);
  return (
    <ChoiceInput
      label={props.label}
      hint={props.hint}
      error={error}
      options={options}
      value={value}
      onSelect={setValue}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
