import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../ScreenHeader';
import { SearchField } from '../SearchField';
import { layout } from '../theme';
import { Overlay } from './Overlay';

interface PickerSheetProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Renders the choices that match `searchText`. */
  children: (searchText: string) => ReactNode;
}

// The text state lives inside the portal: an update passed through a portal lands one render
// late, which makes a controlled input drop characters.
function PickerContent({ title, subtitle, onDismiss, children }: PickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <ScreenHeader autoFocus title={title} subtitle={subtitle} onClose={onDismiss} />
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      {children(searchText)}
    </>
  );
}

export function PickerSheet(props: PickerSheetProps) {
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss} style={layout.fill}>
      <PickerContent {...props} />
    </Overlay>
  );
}
