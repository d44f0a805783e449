import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { radius, useTheme } from '../../../theme';
import { CELL_GAP, CELL_HEIGHT } from './layout';
import PinnedContent from './PinnedContent';

// Cells have a fixed size, so their text grows less than other text.
const MAX_FONT_SCALE = 1.3;
const VARIANTS = {
  free: { background: 'surface', border: 'track', text: 'text', weight: 'bold' },
  vacant: { background: 'transparent', border: 'border', text: 'textMuted' },
  selected: { background: 'accent', text: 'onAccent' },
  unavailable: { background: 'surfaceMuted', text: 'textMuted', detail: 'accentText' },
  booking: { background: 'accentBackground', border: 'accent', text: 'text', weight: 'semibold' },
  noShow: { background: 'dangerBackground', text: 'text', detail: 'danger' },
  tournament: { background: 'infoBackground', text: 'info', weight: 'medium' },
};

/** `frame` is `{top, height}` within the lane. `detail` is a short status under the `text`. */
const GridCell = ({ variant, frame, icon, text, detail, ...props }) => {
  const { colors } = useTheme();
  const appearance = VARIANTS[variant];
  const Container = props.onPress ? Touchable : View;
  const isTall = frame.height > CELL_HEIGHT;
  const lineCount = (isTall ? 4 : 2) - (detail ? 1 : 0);
  const cellStyle = {
    top: frame.top,
    height: frame.height,
    backgroundColor: colors[appearance.background],
    borderColor: colors[appearance.border ?? appearance.background],
  };

  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={appearance.text} />}
      {Boolean(text) && (
        <Text
          variant={variant === 'free' ? 'bodySmall' : 'caption'}
          color={appearance.text}
          weight={appearance.weight}
          numberOfLines={lineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      )}
      {Boolean(detail) && (
        <Text
          variant="caption"
          weight="bold"
          color={appearance.detail ?? 'accentText'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {detail}
        </Text>
      )}
    </>
  );

  return (
    <Container accessible style={[styles.cell, cellStyle]} {...props}>
      {isTall ? <PinnedContent frame={frame}>{content}</PinnedContent> : content}
    </Container>
  );
};

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: CELL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
});

export default GridCell;
