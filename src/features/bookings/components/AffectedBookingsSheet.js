import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Sheet, Text } from '../../../components';
import { formatPeriod } from '../../../utils/dates';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';

/** `bookings` are the first of the `count` bookings that a request would cancel. */
const AffectedBookingsSheet = ({ count, bookings, onAnswer }) => {
  const { t } = useTranslation('bookings');
  const { timezone } = useCurrentClub();
  const hiddenCount = count - bookings.length;

  return (
    <Sheet
      title={t('consent.title', { count })}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant="danger"
            label={t('consent.confirm', { count })}
            onPress={() => onAnswer(true)}
          />
          <Button variant="secondary" label={t('actions.back')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Text color="textMuted">{t('consent.message')}</Text>
      <ListGroup>
        {bookings.map(({ id, athleteName, laneName, start, end }) => (
          <ListRow
            key={id}
            icon="calendar-remove"
            tone="danger"
            title={getPersonName({ name: athleteName })}
            subtitle={joinDetails(laneName, formatPeriod(start, end, timezone))}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('consent.more', { hiddenCount })}
        </Text>
      )}
    </Sheet>
  );
};

export default AffectedBookingsSheet;
