import type { Action } from '../Button';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';

interface MenuDialogProps {
  title: string;
  actions: Action[];
  onDismiss: () => void;
}

export function MenuDialog({ title, actions, onDismiss }: MenuDialogProps) {
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {actions.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          {...rowProps}
          key={label}
          title={label}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        />
      ))}
    </Dialog>
  );
}
