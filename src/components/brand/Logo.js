import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const Logo = ({ size = 64 }) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Circle cx={32} cy={32} r={19} fill="none" stroke={colors.onAccent} strokeWidth={5} />
      <Circle cx={34} cy={30} r={6.5} fill={colors.onAccent} />
    </Svg>
  );
};

export default Logo;
