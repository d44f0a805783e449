import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, Row, Text } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';

const SeedRow = ({ candidate, formatScore, onPress }) => {
  const { t } = useTranslation('brackets');
  const { seed, division, homeClub, total } = candidate;
  return (
    <ListRow
      leading={
        <Text
          variant="heading"
          color={seed ? 'accentText' : 'textMuted'}
          align="center"
          style={styles.seed}
          isNumeric
        >
          {seed ?? '–'}
        </Text>
      }
      title={getPersonName(candidate)}
      subtitle={joinDetails(division, seed ? homeClub : t('form.notQualified'))}
      trailing={
        <Row gap="sm">
          {total !== null && (
            <Text variant="subheading" isNumeric>
              {formatScore(total)}
            </Text>
          )}
          <Icon name="swap-vertical" size={20} color="textMuted" />
        </Row>
      }
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  seed: { minWidth: 28 },
});

export default SeedRow;
