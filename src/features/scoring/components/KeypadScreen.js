import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../api/connectionSlice';
import { Banner, Button, Keypad, Screen } from '../../../components';
import useKeepAwake from '../../../services/useKeepAwake';
import { spacing } from '../../../theme';
import SyncBanner from '../../sync/components/SyncBanner';
import { selectFailedItems, selectPendingItems } from '../../sync/syncQueueSlice';

const selectIsQueueEmpty = state =>
  selectPendingItems(state).length + selectFailedItems(state).length === 0;

/** A screen over the keypad and a save button. Where `children` overflow, their end stays visible. */
const KeypadScreen = ({ onKeyPress, saveButtonProps, isCompact, children, ...headerProps }) => {
  const { t } = useTranslation('scoring');
  const isOnline = useSelector(selectIsOnline);
  const isQueueEmpty = useSelector(selectIsQueueEmpty);
  const scrollViewRef = useRef(null);
  useKeepAwake();

  return (
    <Screen
      footer={
        <>
          <Keypad onKeyPress={onKeyPress} />
          <Button {...saveButtonProps} />
        </>
      }
      {...headerProps}
    >
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <SyncBanner offlineKey="scoring:offline" />
        {!isOnline && isQueueEmpty && (
          <Banner tone="warning" icon="cloud-off-outline" message={t('offlineReady')} />
        )}
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  compactContent: { gap: spacing.xs, paddingTop: 0 },
});

export default KeypadScreen;
