import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Icon, IconTile, ListRow, NumberTile } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getPersonName } from '../../../../utils/people';
import { joinDetails } from '../../../../utils/text';
import { formatStartNumber, getLaneNumber } from '../../labels';

/** `row` comes from `listScheduleRows`. */
const ScheduleRow = ({ row, hasRelay, isHighlighted, onPress }) => {
  const { t } = useTranslation('tournaments');
  const styles = useStyles(createStyles);
  const { entry, laneName } = row;
  const laneNumber = laneName && getLaneNumber(laneName);

  const renderLeading = () => {
    if (laneNumber) {
      return <NumberTile number={laneNumber} label={laneName} isProminent={isHighlighted} />;
    }
    return entry ? (
      <Avatar person={entry} isProminent={isHighlighted} />
    ) : (
      <IconTile icon="bullseye" />
    );
  };

  return (
    <ListRow
      leading={renderLeading()}
      title={entry ? getPersonName(entry) : t('schedule.vacant')}
      subtitle={joinDetails(
        hasRelay && laneName && t('relay', { number: row.group }),
        !laneNumber && laneName,
        entry && joinDetails(entry.homeClub, entry.division, formatStartNumber(entry)),
      )}
      trailing={onPress && <Icon name="swap-vertical" size={20} color="textMuted" />}
      onPress={onPress}
      style={isHighlighted && styles.highlighted}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    highlighted: { backgroundColor: colors.accentBackground },
  });

export default ScheduleRow;
