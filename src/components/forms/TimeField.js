import { useServices } from '../../services/ServicesContext';
import { formatClockTime } from '../../utils/dates';
import PickerField from './PickerField';

const INITIAL_TIME = '09:00';

/** Values are `HH:mm`. */
const TimeField = ({ minuteInterval, ...props }) => {
  const { DatePicker } = useServices();
  return (
    <PickerField
      icon="clock-outline"
      formatValue={formatClockTime}
      renderPicker={picker => (
        <DatePicker
          mode="time"
          title={props.label}
          minuteInterval={minuteInterval}
          {...picker}
          value={picker.value ?? INITIAL_TIME}
        />
      )}
      {...props}
    />
  );
};

export default TimeField;
