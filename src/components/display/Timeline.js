import { StyleSheet, View } from 'react-native';
import { radius, spacing, useStyles } from '../../theme';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Text from '../Text';

const MARKER_SIZE = 24;

/** Connected `steps: [{title, subtitle?, icon?, isPending?}]`, from first to last. */
const Timeline = ({ steps }) => {
  const styles = useStyles(createStyles);
  return (
    <View role="list">
      {steps.map(({ title, subtitle, icon = 'check', isPending }, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={title} role="listitem" accessible align="stretch">
            <Column align="center">
              <View style={[styles.marker, !isPending && styles.reached]}>
                {!isPending && <Icon name={icon} size={15} color="onAccent" />}
              </View>
              {nextStep && <View style={[styles.line, !nextStep.isPending && styles.reached]} />}
            </Column>
            <Column flex={1} style={[styles.content, nextStep && styles.spaced]}>
              <Text variant="bodySmall" weight="semibold" color={isPending ? 'textMuted' : 'text'}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 2,
      borderRadius: radius.pill,
      borderColor: colors.track,
    },
    line: { flex: 1, width: 2, backgroundColor: colors.track },
    reached: { borderColor: colors.accent, backgroundColor: colors.accent },
    content: { paddingTop: 2 },
    spaced: { paddingBottom: spacing.lg },
  });

export default Timeline;
