import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, StatStrip } from '../../../components';
import { ThemeProvider } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';

const DeskSummary = ({ athleteCount, checkedInCount }) => {
  const { t } = useTranslation('checkIn');
  return (
    <ThemeProvider mode="dark">
      <Card>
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
        <ProgressBar
          fraction={checkedInCount / athleteCount}
          label={t('desk.arrivals.checked_in')}
        />
      </Card>
    </ThemeProvider>
  );
};

export default DeskSummary;
