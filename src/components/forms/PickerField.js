import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useStyles } from '../../theme';
import IconButton from '../controls/IconButton';
import { createInputBoxStyles } from '../controls/Input';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Field from './Field';

/**
 * A field that shows `formatValue(value)` and, when pressed, mounts
 * `renderPicker({value, onChange, onClose})`. With `isClearable` it can be reset to null.
 */
const PickerField = ({
  control,
  name,
  label,
  hint,
  placeholder,
  icon = 'chevron-down',
  isClearable,
  disabled,
  formatValue,
  renderPicker,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const hasValue = field.value !== null && field.value !== undefined;
  const valueText = hasValue && formatValue(field.value);
  const text = valueText || placeholder || t('form.choose');

  return (
    <Field label={label} hint={hint} error={fieldState.error} style={style}>
      <View style={[styles.box, fieldState.invalid && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${text}`}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
          style={styles.trigger}
        >
          <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} size={20} color="textMuted" />
        </Touchable>
        {isClearable && hasValue && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('form.clear', { label })}
            onPress={() => field.onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
      {isOpen &&
        renderPicker({
          value: field.value,
          onChange: field.onChange,
          onClose: () => setIsOpen(false),
        })}
    </Field>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    ...createInputBoxStyles(theme),
    trigger: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: spacing.sm,
    },
    value: { flex: 1 },
    clearButton: { marginRight: -10 },
  });

export default PickerField;
