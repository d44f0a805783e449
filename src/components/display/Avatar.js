import { Image, StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { getInitials, getPersonName } from '../../utils/people';
import Text from '../Text';

/** `person` is `{name, photoUrl}`. The initials stay visible if the photo does not load. */
const Avatar = ({ person, size = 40, isProminent }) => {
  const { colors } = useTheme();
  const backgroundColor = isProminent ? colors.accent : colors.accentBackground;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        color={isProminent ? 'onAccent' : 'accentText'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(getPersonName(person))}
      </Text>
      {person.photoUrl && (
        <Image
          resizeMethod="resize"
          source={{ uri: person.photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});

export default Avatar;
