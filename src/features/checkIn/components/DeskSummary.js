import { useTranslation } from 'react-i18next';
import { DarkCard, ProgressBar, StatStrip } from '../../../components';
import { formatNumber } from '../../../utils/numbers';

const DeskSummary = ({ athleteCount, checkedInCount }) => {
  const { t } = useTranslation('checkIn');
  return (
    <DarkCard>
      <StatStrip
        stats={[
          {
            label: t('desk.arrivals.checked_in'),
            value: formatNumber(checkedInCount),
            color: 'accentText',
          },
          {
            label: t('desk.arrivals.expected'),
            value: formatNumber(athleteCount - checkedInCount),
          },
          { label: t('desk.total'), value: formatNumber(athleteCount) },
        ]}
      />
      <ProgressBar fraction={checkedInCount / athleteCount} label={t('desk.arrivals.checked_in')} />
    </DarkCard>
  );
};

export default DeskSummary;
