import { useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  trailing?: ReactNode;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  title,
  options,
  value,
  onSelect,
  selectedRowRef,
}: OptionListProps<Value> & { selectedRowRef?: Ref<View> }) {
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          ref={option.value === value ? selectedRowRef : undefined}
          role="radio"
          aria-checked={option.value === value}
          icon={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
          title={option.label}
          subtitle={option.description}
          trailing={option.trailing}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

/** Selecting an option calls `onDismiss`, then `onSelect`. */
export function OptionDialog<Value extends string>({
  onDismiss,
  onSelect,
  ...listProps
}: OptionListProps<Value> & { onDismiss: () => void }) {
  const selectedRowRef = useRef<View>(null);
  return (
    <Dialog title={listProps.title} initialViewRef={selectedRowRef} onDismiss={onDismiss}>
      <OptionList
        {...listProps}
        selectedRowRef={selectedRowRef}
        onSelect={(value) => {
          onDismiss();
          onSelect(value);
        }}
      />
    </Dialog>
  );
}
