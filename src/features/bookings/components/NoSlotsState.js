import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { formatDate, formatDay, getToday } from '../../../utils/dates';
import { useCurrentClub, useHasRole } from '../../clubs/hooks';
import { findNextOpenDate } from '../calendar';

/** @param {{availability: import('../../../api/generated/types').Availability}} props */
const NoSlotsState = ({ availability, date, onDateChange }) => {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { timezone } = useCurrentClub();
  const isOrganizer = useHasRole('organizer');
  const hasLanes = availability.lanes.length > 0;

  if (!hasLanes || availability.openWeekdays.length === 0) {
    const openRange = () => navigation.navigate('Range', { tab: hasLanes ? 'hours' : 'lanes' });
    return (
      <EmptyState
        icon={hasLanes ? 'clock-outline' : 'view-column'}
        title={hasLanes ? t('noSlots.noHoursTitle') : t('noSlots.noLanesTitle')}
        message={t('noSlots.setupMessage')}
        actionLabel={t('noSlots.setUp')}
        actionIcon="cog-outline"
        onAction={isOrganizer ? openRange : undefined}
      />
    );
  }

  if (date > availability.lastBookableDate) {
    return (
      <EmptyState
        icon="calendar-lock"
        title={t('noSlots.tooEarlyTitle')}
        message={t('noSlots.tooEarlyMessage', { date: formatDate(availability.lastBookableDate) })}
        actionLabel={t('days.today')}
        actionIcon="calendar-today"
        onAction={() => onDateChange(getToday(timezone))}
      />
    );
  }

  const nextDate = findNextOpenDate(date, availability);
  return (
    <EmptyState
      icon="door-closed-lock"
      title={availability.slots.length > 0 ? t('noSlots.endedTitle') : t('noSlots.closedTitle')}
      message={t('noSlots.closedMessage')}
      actionLabel={nextDate && formatDay(nextDate, timezone)}
      actionIcon="calendar-arrow-right"
      onAction={nextDate && (() => onDateChange(nextDate))}
    />
  );
};

export default NoSlotsState;
