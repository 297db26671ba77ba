export interface SettingDialogProps<Value> {
  value: Value;
  /** Called after `onDismiss`. */
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}
