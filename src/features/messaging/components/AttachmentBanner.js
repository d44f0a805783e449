import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery } from '../../../api';
import { Banner } from '../../../components';
import { joinDetails } from '../../../utils/text';

/** Names the invitation or the practice session that the next message carries, if any. */
const AttachmentBanner = ({ attachment: { tournamentId, practiceSessionId }, onRemove }) => {
  const { t } = useTranslation('messaging');
  const tournament = useGetTournamentQuery({ tournamentId }, { skip: !tournamentId }).currentData;
  if (!tournamentId && !practiceSessionId) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={tournamentId ? 'trophy' : 'bullseye-arrow'}
      message={
        tournamentId ? joinDetails(t('kinds.invite'), tournament?.name) : t('kinds.practice')
      }
      actionLabel={t('actions.remove')}
      onAction={onRemove}
    />
  );
};

export default AttachmentBanner;
