import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Editor } from '../hooks/useEditor';
import { Button, type Action } from './Button';
import { Notice } from './Notice';
import { Screen, type ScreenLayoutProps } from './Screen';
import { ScrollContent } from './ScrollContent';
import { layout } from './theme';

interface EditorScreenProps<Form extends FieldValues> extends Pick<
  ScreenLayoutProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  editor: Editor<Form>;
  onSave: (values: Form) => Promise<void>;
  secondaryAction?: Action;
}

export function EditorScreen<Form extends FieldValues>({
  editor,
  onSave,
  secondaryAction,
  children,
  ...screenProps
}: EditorScreenProps<Form>) {
  const { t } = useTranslation();
  const footer = (
    <>
      {editor.saveError !== null && <Notice isError message={editor.saveError} />}
      <View style={layout.wrapRow}>
        {secondaryAction && <Button mode="tonal" style={layout.grow} {...secondaryAction} />}
        <Button
          mode="filled"
          label={t('common.save')}
          style={styles.saveButton}
          onPress={() => editor.submitForm(onSave)}
        />
      </View>
    </>
  );
  return (
    <Screen {...screenProps} hidesUndo footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 6 },
});
