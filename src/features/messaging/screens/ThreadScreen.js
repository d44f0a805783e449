import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useGetThreadQuery } from '../../../api';
import {
  Banner,
  Column,
  EmptyState,
  Gutter,
  QueryScreen,
  QueryView,
  Screen,
  Skeleton,
  useBottomInset,
} from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { getPersonName } from '../../../utils/people';
import useHostClub from '../../clubs/useHostClub';
import Composer from '../components/Composer';
import MessageList from '../components/MessageList';
import RestrictionBanner from '../components/RestrictionBanner';
import ThreadMenu from '../components/ThreadMenu';
import { getThreadSubtitle, getThreadTitle, THREAD_ICONS } from '../threads';
import useMessageHistory from '../useMessageHistory';

const SKELETON = <Skeleton cardHeights={[44, 66, 44, 88, 44]} rowCount={0} />;

/** The optional params `tournamentId` and `practiceSessionId` are the next message's attachment. */
const ThreadScreen = ({ navigation, route }) => {
  const { t } = useTranslation('messaging');
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const { threadId, tournamentId, practiceSessionId } = route.params;
  const threadQuery = useGetThreadQuery({ threadId });
  const historyQuery = useMessageHistory(threadId);
  useHostClub(threadQuery.currentData?.clubId);

  const renderGuardians = ({ guardians }) => {
    const names = guardians.map(getPersonName).join(', ');
    return (
      <Gutter>
        <Banner
          icon="shield-account-outline"
          message={t('guardians', { names, count: guardians.length })}
        />
      </Gutter>
    );
  };

  const renderThread = thread => (
    <Screen
      title={getThreadTitle(thread)}
      subtitle={getThreadSubtitle(thread)}
      actions={<ThreadMenu thread={thread} />}
    >
      {thread.guardians.length > 0 && renderGuardians(thread)}
      <Column flex={1}>
        <QueryView query={historyQuery} skeleton={SKELETON} isScrollable={false}>
          {() => (
            <MessageList
              threadId={threadId}
              query={historyQuery}
              emptyState={
                <EmptyState icon={THREAD_ICONS[thread.kind]} title={t('list.emptyTitle')} />
              }
            />
          )}
        </QueryView>
      </Column>
      <View style={[styles.footer, { paddingBottom }]}>
        {thread.writeRestriction ? (
          <RestrictionBanner thread={thread} />
        ) : (
          <Composer
            threadId={threadId}
            attachment={{ tournamentId, practiceSessionId }}
            onAttachmentChange={navigation.setParams}
          />
        )}
      </View>
    </Screen>
  );

  // A `BottomBar` would slide over the newest messages, so the whole screen shrinks instead. The
  // offset lets the keyboard cover the footer's padding for the home indicator.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={styles.screen}
    >
      <QueryScreen query={threadQuery} title={t('title')} skeleton={SKELETON}>
        {renderThread}
      </QueryScreen>
    </KeyboardAvoidingView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });

export default ThreadScreen;
