import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Logo, Rings, Row, Screen, ScrollContent, Text } from '../../../components';
import { spacing } from '../../../theme';

// At a larger scale, a long word of the headline would break on a narrow phone.
const MAX_HEADLINE_SCALE = 1.1;

/** The logo and a two-line headline over the rings, for the screens before Home. */
const BrandScreen = ({ headline, accentHeadline, message, action, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <Rings size={500} strokeWidth={3} opacity={0.18} style={styles.rings} />
      <ScrollContent contentStyle={styles.content}>
        <Row justify="space-between">
          <Logo />
          {action}
        </Row>
        <Column gap="md" style={styles.introduction}>
          <View accessible role="heading">
            <Text variant="display" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
              {headline}
            </Text>
            <Text variant="display" color="accentText" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
              {accentHeadline}
            </Text>
          </View>
          <Text color="textMuted">{message}</Text>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  rings: { top: 0, right: -220 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
  introduction: { marginTop: spacing.lg, marginBottom: spacing.xxl },
});

export default BrandScreen;
