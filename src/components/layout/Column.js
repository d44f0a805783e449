import { View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` names a spacing token. */
const Column = ({ gap, align, justify, flex, style, ...props }) => (
  <View
    style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
    {...props}
  />
);

export default Column;
