import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Row } from '../../../components';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { fonts, spacing, useStyles, useTheme } from '../../../theme';
import { useHasRole } from '../../clubs/hooks';
import { selectDraft, setDraft, submitMessage } from '../messagingSlice';
import AttachmentBanner from './AttachmentBanner';
import TournamentSheet from './TournamentSheet';

const MAX_MESSAGE_LENGTH = 4000;
const NO_ATTACHMENT = { tournamentId: undefined, practiceSessionId: undefined };

/** `attachment` is `{tournamentId?, practiceSessionId?}`. The text is kept as the thread's draft. */
const Composer = ({ threadId, attachment, onAttachmentChange }) => {
  const { t } = useTranslation('messaging');
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const canInvite = useHasRole('coach', 'organizer');
  const draft = useSelector(state => selectDraft(state, threadId));
  const [isChoosingTournament, setIsChoosingTournament] = useState(false);
  const body = draft.trim();
  const canSend = Boolean(body || attachment.tournamentId || attachment.practiceSessionId);

  const sendDraft = () => {
    dispatch(submitMessage(threadId, { body, ...attachment }));
    onAttachmentChange(NO_ATTACHMENT);
  };

  return (
    <>
      <AttachmentBanner
        attachment={attachment}
        onRemove={() => onAttachmentChange(NO_ATTACHMENT)}
      />
      <Row gap="sm" align="flex-end">
        {canInvite && (
          <IconButton
            icon="trophy-outline"
            label={t('composer.invite')}
            onPress={() => setIsChoosingTournament(true)}
          />
        )}
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={MAX_MESSAGE_LENGTH}
          rows={draft ? undefined : 1}
          value={draft}
          onChangeText={text => dispatch(setDraft({ threadId, text }))}
          style={styles.input}
        />
        <IconButton
          variant={canSend ? 'primary' : 'secondary'}
          icon="send"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      {isChoosingTournament && (
        <TournamentSheet
          onChange={tournamentId => onAttachmentChange({ ...NO_ATTACHMENT, tournamentId })}
          onClose={() => setIsChoosingTournament(false)}
        />
      )}
    </>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    input: {
      flex: 1,
      maxHeight: 128,
      paddingHorizontal: spacing.lg,
      paddingTop: 11,
      paddingBottom: 11,
      borderWidth: 1,
      borderRadius: 22,
      borderColor: colors.border,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default Composer;
