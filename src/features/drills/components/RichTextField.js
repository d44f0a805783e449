import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, Field, IconButton, Input, Row, Text } from '../../../components';
import { toggleFormat } from '../formatting';
import { convertMarkupToHtml } from '../markup';
import RichText from './RichText';

const FORMAT_ICONS = {
  bold: 'format-bold',
  italic: 'format-italic',
  heading: 'format-size',
  bullets: 'format-list-bulleted',
  steps: 'format-list-numbered',
};
const VISIBLE_LINE_COUNT = 9;

/** A text field with formatting buttons and a preview. Its value is the text of markup.js. */
const RichTextField = ({ control, name, label, placeholder }) => {
  const { t } = useTranslation('drills');
  const { field, fieldState } = useController({ control, name });
  const [isPreviewing, setIsPreviewing] = useState(false);
  const selectionRef = useRef({ start: field.value.length, end: field.value.length });
  // The cursor is controlled only after a button moves it, because that disturbs typing on Android.
  const [forcedSelection, setForcedSelection] = useState();
  const html = isPreviewing ? convertMarkupToHtml(field.value) : '';

  const applyFormat = format => {
    const { text, selection } = toggleFormat(field.value, selectionRef.current, format);
    selectionRef.current = selection;
    field.onChange(text);
    setForcedSelection(selection);
  };

  const trackSelection = event => {
    selectionRef.current = event.nativeEvent.selection;
    setForcedSelection(undefined);
  };

  return (
    <Field label={label} hint={!isPreviewing && t('editor.hint')} error={fieldState.error}>
      <Row role="toolbar" gap="xs">
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <IconButton
            key={format}
            icon={icon}
            label={t(`editor.${format}`)}
            disabled={isPreviewing}
            onPress={() => applyFormat(format)}
          />
        ))}
        <Column flex={1} />
        <IconButton
          role="switch"
          aria-checked={isPreviewing}
          variant={isPreviewing ? 'primary' : 'secondary'}
          icon="eye-outline"
          label={t('editor.preview')}
          onPress={() => setIsPreviewing(!isPreviewing)}
        />
      </Row>
      {isPreviewing ? (
        <Card>
          {html ? <RichText html={html} /> : <Text color="textMuted">{t('editor.empty')}</Text>}
        </Card>
      ) : (
        <Input
          ref={field.ref}
          aria-label={label}
          multiline
          rows={VISIBLE_LINE_COUNT}
          placeholder={placeholder}
          value={field.value}
          selection={forcedSelection}
          hasError={fieldState.invalid}
          onChangeText={field.onChange}
          onSelectionChange={trackSelection}
          onBlur={field.onBlur}
        />
      )}
    </Field>
  );
};

export default RichTextField;
