import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components';
import { radius, useStyles } from '../../../theme';

/** A square of `size`, by default as wide as its parent. An icon shows until the image does. */
const ProductImage = ({ url, size, style }) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.frame, { width: size }, style]}>
      <Icon name="shopping-outline" color="textMuted" />
      {Boolean(url) && (
        <Image
          key={url}
          source={{ uri: url }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default ProductImage;
