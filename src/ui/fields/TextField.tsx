import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, useAppTheme } from '../theme';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export type TextFieldProps<Form extends FieldValues> = FieldProps<Form, string> &
  Pick<
    TextInputProps,
    | 'autoFocus'
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'inputMode'
    | 'multiline'
    | 'placeholder'
    | 'selectTextOnFocus'
    | 'style'
  >;

export function TextField<Form extends FieldValues>({
  control,
  name,
  label,
  hint,
  errorTexts,
  selectTextOnFocus,
  style,
  ...inputProps
}: TextFieldProps<Form>) {
  const { colors } = useAppTheme();
  const { value, setValue, inputRef, isDirty, error } = useField<Form, string>({
    control,
    name,
    errorTexts,
  });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        accessibilityHint={error || hint}
        autoComplete="off"
        disableFullscreenUI
        // Android also selects on a later layout pass, and the next digit would replace those typed.
        selectTextOnFocus={selectTextOnFocus && !isDirty && value !== ''}
        value={value}
        onChangeText={setValue}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={[
          inputProps.multiline && styles.multiline,
          inputProps.inputMode && styles.leftToRight,
        ]}
        style={[{ backgroundColor: colors.surface }, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  // Numbers, phone numbers and email addresses have this direction in every language.
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 88, maxHeight: 200, paddingTop: 12, paddingBottom: 12 },
});
