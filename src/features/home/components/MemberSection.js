import { useTranslation } from 'react-i18next';
import { CountBadge, ListGroup, SectionHeader } from '../../../components';
import { useHasRole, useIsGuest, useManagedAthletes } from '../../clubs/hooks';
import useUnreadMessageCount from '../../messaging/useUnreadMessageCount';
import BalanceRow from './BalanceRow';
import RouteRow from './RouteRow';

/** @param {{overview: import('../../../api/generated/types').ClubOverview}} props */
const MemberSection = ({ overview }) => {
  const { t } = useTranslation('home');
  const isMember = !useIsGuest();
  const isOrganizer = useHasRole('organizer');
  const hasAthletes = useManagedAthletes().length > 0;
  const unreadCount = useUnreadMessageCount();
  const { pendingWaiverCount, productCount } = overview;

  return (
    <>
      <SectionHeader title={isMember ? t('club.forMembers') : t('club.forGuests')} />
      <ListGroup>
        {isMember && (
          <RouteRow
            route="Marketplace"
            subtitle={t('club.productCount', { count: productCount })}
          />
        )}
        <RouteRow
          route="ThreadList"
          subtitle={
            unreadCount > 0 ? t('club.unreadCount', { count: unreadCount }) : t('club.noUnread')
          }
        />
        {hasAthletes && (
          <RouteRow
            route="WaiverList"
            subtitle={
              pendingWaiverCount > 0
                ? t('waivers.title', { count: pendingWaiverCount })
                : t('club.noWaivers')
            }
            trailing={pendingWaiverCount > 0 && <CountBadge count={pendingWaiverCount} />}
          />
        )}
        {hasAthletes && isMember && (
          <RouteRow route="Documents" subtitle={t('profile:links.documents.subtitle')} />
        )}
        {hasAthletes && <BalanceRow overview={overview} />}
        {isMember && <RouteRow route="Family" subtitle={t('profile:links.family.subtitle')} />}
        {isMember && !isOrganizer && (
          <RouteRow route="MemberList" subtitle={t('club.membersHint')} />
        )}
      </ListGroup>
    </>
  );
};

export default MemberSection;
