import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useStyles } from '../../theme';
import IconButton from '../controls/IconButton';
import Gutter from '../layout/Gutter';
import Row from '../layout/Row';
import Text from '../Text';
import Overlay from './Overlay';

const ENTER_ANIMATION = FadeInDown.duration(160);

/**
 * A bottom sheet, open while it is mounted. It scrolls its children; with `isFullHeight` they fill
 * it and scroll themselves, as a list does.
 */
const Sheet = ({ title, onClose, isFullHeight, footer, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={ENTER_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="figure" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <Gutter>{footer}</Gutter>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    fullHeight: { flex: 1 },
    header: { padding: spacing.lg, paddingBottom: spacing.sm },
    title: { flex: 1 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });

export default Sheet;
