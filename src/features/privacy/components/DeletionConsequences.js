import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';

const CONSEQUENCES = [
  { key: 'removed', icon: 'delete', tone: 'danger' },
  { key: 'cancelled', icon: 'calendar-remove', tone: 'warning' },
  { key: 'kept', icon: 'incognito', tone: 'neutral' },
];

const DeletionConsequences = () => {
  const { t } = useTranslation('privacy');
  return (
    <ListGroup>
      {CONSEQUENCES.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`deletion.${key}.title`)}
          subtitle={t(`deletion.${key}.details`, { name: t('formerAthlete') })}
        />
      ))}
    </ListGroup>
  );
};

export default DeletionConsequences;
