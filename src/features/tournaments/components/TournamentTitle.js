import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import TournamentStatusBadge from './TournamentStatusBadge';

/**
 * The status, name and key facts, for a `GoldSurface`.
 *
 * @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props
 */
const TournamentTitle = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const { discipline, startDate, endDate, confirmedCount } = tournament;

  return (
    <Column align="flex-start">
      <TournamentStatusBadge tournament={tournament} />
      <Text role="heading" variant="title" color="onAccent" numberOfLines={2} style={styles.name}>
        {tournament.name}
      </Text>
      <Text variant="bodySmall" weight="medium" color="onAccent">
        {joinDetails(
          t(`disciplines.${discipline}`),
          formatDateRange(startDate, endDate),
          confirmedCount > 0 && t('athletes', { count: confirmedCount }),
        )}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  name: { marginTop: spacing.xs, fontSize: 28, lineHeight: 34 },
});

export default TournamentTitle;
