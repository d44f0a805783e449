import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CountBadge, DarkCard, ListGroup, ListRow, StatStrip } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import InviteEveryoneRow from './InviteEveryoneRow';

/** @param {{summary: import('../../../api/generated/types').MemberSummary}} props */
const MemberSummary = ({ summary }) => {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  return (
    <>
      <DarkCard>
        <StatStrip
          stats={[
            {
              label: t('list.title'),
              value: formatNumber(summary.memberCount),
              color: 'accentText',
            },
            { label: t('filters.juniors'), value: formatNumber(summary.juniorCount) },
            { label: t('filters.without_login'), value: formatNumber(summary.withoutLoginCount) },
          ]}
        />
      </DarkCard>
      <ListGroup>
        {summary.guardianRequestCount > 0 && (
          <ListRow
            icon="account-child-outline"
            title={t('list.guardianRequests')}
            trailing={<CountBadge count={summary.guardianRequestCount} />}
            onPress={() => navigation.navigate('Family')}
          />
        )}
        {summary.invitableCount > 0 && <InviteEveryoneRow count={summary.invitableCount} />}
      </ListGroup>
    </>
  );
};

export default MemberSummary;
