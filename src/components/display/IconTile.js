import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme } from '../../theme';
import Icon from '../Icon';

const IconTile = ({ icon, tone = 'accent' }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.tile,
  },
});

export default IconTile;
