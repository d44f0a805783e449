import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Takes the `value`, `onChange`, `minDate` and `maxDate` of the date picker. */
const DatePickerButton = props => {
  const { t } = useTranslation('bookings');
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="calendar-month" label={t('pickDate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker mode="date" title={t('pickDate')} onClose={() => setIsOpen(false)} {...props} />
      )}
    </>
  );
};

export default DatePickerButton;
