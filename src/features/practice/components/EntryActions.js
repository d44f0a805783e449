import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../components';
import { removeEntry } from '../entries';

/** Undo, and removal of the selected entry, beside the primary `Button`. */
const EntryActions = ({ editor, ...buttonProps }) => {
  const { t } = useTranslation('practice');
  return (
    <Row gap="sm">
      <IconButton
        icon="undo"
        label={t('entry.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      {editor.canRemove && (
        <IconButton
          icon="delete-outline"
          label={t('entry.remove')}
          onPress={() => editor.applyChange(removeEntry(editor.session, editor.slot))}
        />
      )}
      <Button style={styles.button} {...buttonProps} />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default EntryActions;
