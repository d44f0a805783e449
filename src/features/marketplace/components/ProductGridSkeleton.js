import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components';
import { radius, spacing, useStyles } from '../../../theme';

const TILE_COUNT = 6;

const ProductGridSkeleton = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row
      wrap
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={styles.grid}
    >
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Column key={index} gap="sm" style={styles.tile}>
          <View style={styles.image} />
          <View style={styles.caption} />
        </Column>
      ))}
    </Row>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    tile: { flexGrow: 1, width: '40%' },
    image: { aspectRatio: 1, borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
    caption: {
      width: '70%',
      height: 32,
      borderRadius: radius.badge,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default ProductGridSkeleton;
