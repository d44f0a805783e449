import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import { CARD_PADDING } from './Card';
import IconTile from './IconTile';

/** `children` go under the subtitle. A pressable row without `trailing` shows a chevron. */
const ListRow = ({ title, subtitle, icon, tone, leading, trailing, children, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing || (props.onPress && <Icon name="chevron-right" size={20} color="textMuted" />)}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  content: { flex: 1, gap: 1 },
});

export default ListRow;
