import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components';
import { useTheme } from '../../theme';
import { CLOCK_TIME_FORMAT, DATE_FORMAT } from '../../utils/dates';

/** Open while mounted. `value` is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
const DatePicker = ({
  mode,
  title,
  value,
  minDate,
  maxDate,
  minuteInterval,
  onChange,
  onClose,
}) => {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const format = mode === 'date' ? DATE_FORMAT : CLOCK_TIME_FORMAT;
  const [selection, setSelection] = useState(() => moment(value, format).toDate());

  const confirmSelection = date => {
    onClose();
    onChange(moment(date).format(format));
  };

  const pickerProps = {
    mode,
    minuteInterval,
    value: selection,
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => confirmSelection(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => confirmSelection(selection)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default DatePicker;
