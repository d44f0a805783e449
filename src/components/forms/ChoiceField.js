import { useController } from 'react-hook-form';
import { toggleItem } from '../../utils/arrays';
import ChoiceRow from '../controls/ChoiceRow';
import ListGroup from '../display/ListGroup';
import Field from './Field';

/** A row per entry of `options: [{value, label, description?}]`. With `isMultiple` the value is an array. */
const ChoiceField = ({ control, name, label, options, isMultiple }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error}>
      <ListGroup>
        {options.map(({ value, label: title, description }) => (
          <ChoiceRow
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={title}
            subtitle={description}
            isSelected={isMultiple ? field.value.includes(value) : field.value === value}
            onPress={() => field.onChange(isMultiple ? toggleItem(field.value, value) : value)}
          />
        ))}
      </ListGroup>
    </Field>
  );
};

export default ChoiceField;
