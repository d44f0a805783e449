import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, spacing, useTheme } from '../../theme';

const QrCode = ({ value, label, size = 180 }) => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.paper }]}
    >
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.paper} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.card },
});

export default QrCode;
