import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const APPEARANCES = {
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'danger', icon: 'close' },
};

const AnswerBadge = ({ answer }) => {
  const { t } = useTranslation('messaging');
  return <Badge label={t(`invitation.answers.${answer ?? 'none'}`)} {...APPEARANCES[answer]} />;
};

export default AnswerBadge;
