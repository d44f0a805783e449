import OptionSheet from '../overlays/OptionSheet';
import PickerField from './PickerField';

/** `options` is `[{value, label, description?}]`. */
const SelectField = ({ options, ...props }) => (
  <PickerField
    formatValue={value => options.find(option => option.value === value)?.label}
    renderPicker={picker => <OptionSheet title={props.label} options={options} {...picker} />}
    {...props}
  />
);

export default SelectField;
