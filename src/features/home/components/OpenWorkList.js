import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, CountBadge, ListGroup, ListRow, SectionHeader } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';

const QUEUES = [
  { key: 'documentCount', icon: 'card-account-details-outline', route: 'VerificationQueue' },
  { key: 'guardianRequestCount', icon: 'human-male-child', route: 'Family' },
  { key: 'contentReportCount', icon: 'flag-outline', route: 'ModerationQueue' },
  { key: 'paymentCount', icon: 'cash-clock', route: 'PaymentList', params: { filter: 'due' } },
  {
    key: 'orderCount',
    icon: 'package-variant',
    route: 'SellerDashboard',
    params: { tab: 'orders' },
  },
];

/** @param {{openWork: import('../../../api/generated/types').OpenWork}} props */
const OpenWorkList = ({ openWork, hasLargeTitle }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const queues = QUEUES.filter(({ key }) => openWork[key] > 0);
  const age = openWork.oldestDocumentAt && formatRelativeTime(openWork.oldestDocumentAt);

  if (queues.length === 0 && openWork.checklists.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('openWork.title')} isLarge={hasLargeTitle} />
      <ListGroup>
        {queues.map(({ key, icon, route, params }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`openWork.${key}.title`)}
            subtitle={t(`openWork.${key}.hint`, { age })}
            trailing={<CountBadge count={openWork[key]} />}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
        {openWork.checklists.map(
          ({ tournamentId, tournamentName, doneCount, itemCount, overdueCount }) => (
            <ListRow
              key={tournamentId}
              icon="clipboard-check-outline"
              title={t('openWork.logistics', { name: tournamentName })}
              subtitle={t('progress', { done: doneCount, total: itemCount })}
              trailing={
                overdueCount > 0 && (
                  <Badge tone="danger" label={t('openWork.overdue', { count: overdueCount })} />
                )
              }
              onPress={() => navigation.navigate('Logistics', { tournamentId })}
            />
          ),
        )}
      </ListGroup>
    </>
  );
};

export default OpenWorkList;
