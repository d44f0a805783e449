import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

/** The club's reason for rejecting a document, if it gave one. */
const RejectionBanner = ({ document: { status, reviewNote } }) => {
  const { t } = useTranslation('documents');
  if (status !== 'rejected' || !reviewNote) {
    return null;
  }
  return <Banner tone="danger" message={t('review.rejectionNote', { note: reviewNote })} />;
};

export default RejectionBanner;
