import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Keypad, Screen } from '../../../components';
import useKeepAwake from '../../../services/useKeepAwake';
import { spacing } from '../../../theme';
import SyncBanner from '../../sync/components/SyncBanner';

/** A screen over the keypad and a save button. Where `children` overflow, their end stays visible. */
const KeypadScreen = ({ onKeyPress, saveButtonProps, children, ...headerProps }) => {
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
        contentContainerStyle={styles.content}
      >
        <SyncBanner offlineKey="scoring:offline" />
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default KeypadScreen;
