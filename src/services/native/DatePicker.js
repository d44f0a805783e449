import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components';
import { useTheme } from '../../theme';
import { CLOCK_TIME_FORMAT, DATE_FORMAT } from '../../utils/dates';

// The library's Android component reopens its dialog whenever a callback prop changes.
const AndroidDialog = ({ options, onConfirm, onClose }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

const IosSheet = ({ title, options, onConfirm, onClose }) => {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(options.value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        {...options}
        value={selection}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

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
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  const format = mode === 'date' ? DATE_FORMAT : CLOCK_TIME_FORMAT;
  const options = {
    mode,
    minuteInterval,
    value: moment(value, format).toDate(),
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
  };

  const confirmSelection = date => {
    onClose();
    onChange(moment(date).format(format));
  };

  return <Picker title={title} options={options} onConfirm={confirmSelection} onClose={onClose} />;
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default DatePicker;
