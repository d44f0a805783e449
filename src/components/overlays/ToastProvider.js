import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, ThemeProvider } from '../../theme';
import Card from '../display/Card';
import Icon from '../Icon';
import Text from '../Text';

const TOAST_TYPES = {
  success: { icon: 'check-circle', durationMs: 2500 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
};
const ENTER_ANIMATION = FadeInUp.duration(160);

const ToastContext = createContext(null);

/** Returns `showToast(message, tone = 'success')`; the other tone is `danger`. */
export const useToast = () => useContext(ToastContext);

const ToastProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone, ...TOAST_TYPES[tone] });
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={ENTER_ANIMATION}
          style={[styles.container, { top: insets.top + spacing.xs }]}
        >
          <ThemeProvider mode="dark">
            <Card style={styles.toast}>
              <Icon name={toast.icon} color={toast.tone} />
              <Text role="status" variant="bodySmall" weight="medium" style={styles.message}>
                {toast.message}
              </Text>
            </Card>
          </ThemeProvider>
        </Animated.View>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});

export default ToastProvider;
