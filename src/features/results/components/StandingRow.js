import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, Column, RankBadge, Row, Text, Touchable } from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { formatTieDecision, listResultNotes } from '../labels';
import useScoreFormatter from '../useScoreFormatter';
import ResultStatusBadge from './ResultStatusBadge';
import SeriesStrip from './SeriesStrip';

const DETAIL_SEPARATOR = ' · ';

/** @param {{row: import('../../../api/generated/types').StandingRow}} props */
const StandingRow = ({ row, disciplineKey, relation, isExpanded, onPress }) => {
  const { t } = useTranslation('results');
  const styles = useStyles(createStyles);
  const formatScore = useScoreFormatter(disciplineKey);
  const Container = onPress ? Touchable : View;
  const hasTotal = row.rank !== null || !row.status;
  const details = [
    { color: 'textMuted', text: joinDetails(row.homeClub, ...listResultNotes(row)) },
    { color: 'accentText', text: relation && (relation === 'own' ? t('you') : t('following')) },
    { color: 'info', text: row.tieDecision && formatTieDecision(row) },
  ].filter(({ text }) => text);

  return (
    <Container
      testID="standing-row"
      accessible
      onPress={onPress && (() => onPress(row.userId))}
      style={[styles.row, relation && styles.highlightedRow]}
    >
      <Row style={styles.summary}>
        <RankBadge rank={row.rank} />
        <Column flex={1}>
          <Text variant="subheading" numberOfLines={2}>
            {getPersonName(row)}
          </Text>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted">
              {details.map(({ color, text }, index) => (
                <Fragment key={color}>
                  {index > 0 && DETAIL_SEPARATOR}
                  <Text variant="caption" color={color}>
                    {text}
                  </Text>
                </Fragment>
              ))}
            </Text>
          )}
        </Column>
        <ResultStatusBadge status={row.status} />
        {row.innerTens !== null && !row.status && (
          <Text variant="caption" color="textMuted" isNumeric>
            {t('innerTenCount', { innerTens: row.innerTens })}
          </Text>
        )}
        {hasTotal && (
          <Text variant="figure" color={row.total === null ? 'textMuted' : 'text'} isNumeric>
            {formatScore(row.total)}
          </Text>
        )}
      </Row>
      {isExpanded && row.total !== null && (
        <SeriesStrip
          scores={row.seriesScores}
          formatScore={formatScore}
          isHighlighted={Boolean(relation)}
        />
      )}
    </Container>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
    highlightedRow: { backgroundColor: colors.accentBackground },
    summary: { gap: 10, minHeight: 37 },
  });

export default memo(StandingRow);
