import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { useCurrentClub } from '../../clubs/hooks';
import { listActivities } from '../clearance';

/** @param {{clearance: import('../../../api/generated/types').Clearance}} props */
const ActivityList = ({ clearance }) => {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const activities = listActivities(clearance, useCurrentClub().timezone);
  return (
    <>
      <SectionHeader title={t('days.today')} />
      <ListGroup>
        {activities.map(({ key, icon, title, detail, screen, params }) => (
          <ListRow
            key={key}
            icon={icon}
            title={title}
            subtitle={detail}
            onPress={() => navigation.navigate(screen, params)}
          />
        ))}
        {activities.length === 0 && (
          <ListRow icon="calendar-blank-outline" tone="neutral" title={t('noActivities')} />
        )}
      </ListGroup>
    </>
  );
};

export default ActivityList;
