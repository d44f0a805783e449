import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Text } from '../../../components';

const DATE_ORDERS = ['day_first', 'month_first'];

/** Asks how to read a date such as `example`, in which day and month could be swapped. */
const DateOrderCard = ({ example, onSelect }) => {
  const { t } = useTranslation('members');
  return (
    <Card isHighlighted>
      <Text variant="subheading">{t('import.dateOrder', { example })}</Text>
      <ButtonRow>
        {DATE_ORDERS.map(dateOrder => (
          <Button
            key={dateOrder}
            isCompact
            variant="secondary"
            label={t(`import.${dateOrder}`)}
            onPress={() => onSelect(dateOrder)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
};

export default DateOrderCard;
