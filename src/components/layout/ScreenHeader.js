import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import Text from '../Text';
import BackButton from './BackButton';
import Column from './Column';
import Row from './Row';

/** `isRoot` gives a tab's large title without a back button. `children` replace the titles. */
const ScreenHeader = ({ title, subtitle, actions, isRoot, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {!isRoot && <BackButton />}
      {children ?? (
        <Column flex={1} justify="center" style={styles.titles}>
          <Text role="heading" variant={isRoot ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
      )}
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titles: { minHeight: sizes.touchTarget },
});

export default ScreenHeader;
