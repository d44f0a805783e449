import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme';

const Icon = ({ name, size = 22, color = 'text' }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default Icon;
