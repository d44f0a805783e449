import { useServices } from '../../services/ServicesContext';
import { formatDate, getToday } from '../../utils/dates';
import PickerField from './PickerField';

/** Values are `YYYY-MM-DD`. An empty field opens the picker at `initialDate`. */
const DateField = ({ minDate, maxDate, initialDate = getToday(), ...props }) => {
  const { DatePicker } = useServices();
  return (
    <PickerField
      icon="calendar-month-outline"
      formatValue={formatDate}
      renderPicker={picker => (
        <DatePicker
          mode="date"
          title={props.label}
          minDate={minDate}
          maxDate={maxDate}
          {...picker}
          value={picker.value ?? initialDate}
        />
      )}
      {...props}
    />
  );
};

export default DateField;
