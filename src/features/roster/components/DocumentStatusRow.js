import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { formatDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';

/** @param {{overview: import('../../../api/generated/types').AthleteOverview}} props */
const DocumentStatusRow = ({ overview: { athlete, earliestExpiry, pendingWaiverCount } }) => {
  const { t } = useTranslation('roster');
  const navigation = useNavigation();
  const today = getToday(useCurrentClub().timezone);
  const isExpired = earliestExpiry !== null && earliestExpiry.expiresOn < today;

  const status = joinDetails(
    earliestExpiry &&
      t(isExpired ? 'athlete.documentExpired' : 'athlete.documentValid', {
        document: t(`documentKinds.${earliestExpiry.kind}`),
        date: formatDate(earliestExpiry.expiresOn),
      }),
    pendingWaiverCount > 0 && t('athlete.pendingWaivers', { count: pendingWaiverCount }),
  );

  return (
    <ListRow
      icon="card-account-details-outline"
      tone={isExpired || pendingWaiverCount > 0 ? 'danger' : 'accent'}
      title={t('athlete.documents')}
      subtitle={status || t('athlete.nothingDue')}
      onPress={() => navigation.navigate('Documents', { userId: athlete.id })}
    />
  );
};

export default DocumentStatusRow;
