import { StyleSheet, View } from 'react-native';
import { radius, spacing, useStyles, useTheme } from '../../theme';
import Rings from '../brand/Rings';
import Button from '../controls/Button';
import Icon from '../Icon';
import useIsShortScreen from '../layout/useIsShortScreen';
import Text from '../Text';

const MOTIF_SIZE = 196;
const SHORT_SCREEN_MOTIF_SIZE = 128;

const EmptyState = ({ icon, title, message, actionLabel, actionIcon = 'plus', onAction }) => {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const motifSize = useIsShortScreen() ? SHORT_SCREEN_MOTIF_SIZE : MOTIF_SIZE;
  return (
    <View style={styles.container}>
      <View style={[styles.motif, { width: motifSize, height: motifSize }]}>
        <Rings size={motifSize} opacity={isDark ? 0.3 : 0.55} />
        <View style={styles.center}>
          <Icon name={icon} size={36} color="onAccent" />
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {onAction && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.lg,
    },
    motif: {
      alignItems: 'center',
      justifyContent: 'center',
    },
    center: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 76,
      height: 76,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    action: { marginTop: spacing.md },
  });

export default EmptyState;
