import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../src/components';
import { fonts, radius, spacing, useTheme } from '../../../src/theme';

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 0,
  borderRadius: radius.control,
  font: `20px ${fonts.medium}`,
};

const DatePicker = ({
  mode,
  title,
  value,
  minDate,
  maxDate,
  minuteInterval = 1,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value);
  const style = {
    ...INPUT_STYLE,
    background: colors.surfaceMuted,
    colorScheme: isDark ? 'dark' : 'light',
  };

  const confirmSelection = () => {
    onClose();
    onChange(selection);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} disabled={!selection} onPress={confirmSelection} />}
    >
      <input
        data-testid="date-picker"
        type={mode}
        value={selection}
        min={minDate}
        max={maxDate}
        step={mode === 'time' ? minuteInterval * 60 : 1}
        onChange={event => setSelection(event.target.value)}
        style={style}
      />
    </Sheet>
  );
};

export default DatePicker;
