import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { toggleItem } from '../../utils/arrays';
import Chip from '../controls/Chip';
import Row from '../layout/Row';
import Field from './Field';

/** A choice among a few `options: [{value, label}]`. With `isMultiple` the value is an array. */
const ChipField = ({ control, name, label, hint, options, isMultiple }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Row
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        gap="sm"
        wrap
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={
              isMultiple ? field.value.includes(option.value) : field.value === option.value
            }
            onPress={() =>
              field.onChange(isMultiple ? toggleItem(field.value, option.value) : option.value)
            }
          />
        ))}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});

export default ChipField;
