import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnswerTournamentInvitationMutation } from '../../../api';
import { Button, Column, Row, Text, TextButton, useAction } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks';
import AnswerBadge from './AnswerBadge';

/** The answer of the user or of their child. Accepting leads on to the registration. */
const InviteeAnswer = ({ messageId, tournament, invitee: { athlete, answer } }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const isChild = useCurrentUser().id !== athlete.id;
  const [answerInvitation] = useAnswerTournamentInvitationMutation();
  const [isChanging, setIsChanging] = useState(false);
  const canAnswer = tournament.isRegistrationOpen;

  const sendAnswer = async newAnswer => {
    await answerInvitation({ messageId, body: { userId: athlete.id, answer: newAnswer } }).unwrap();
    setIsChanging(false);
  };
  const [declineInvitation, isDeclining] = useAction(() => sendAnswer('declined'));
  const [acceptInvitation, isAccepting] = useAction(async () => {
    await sendAnswer('accepted');
    navigation.navigate('Registration', { tournamentId: tournament.id, userId: athlete.id });
  });

  return (
    <Column gap="xs">
      {isChild && (
        <Text variant="bodySmall" weight="semibold">
          {athlete.name}
        </Text>
      )}
      {canAnswer && (!answer || isChanging) ? (
        <Row gap="sm" wrap>
          <Button
            variant="secondary"
            label={t('invitation.decline')}
            isBusy={isDeclining}
            onPress={declineInvitation}
            style={styles.button}
          />
          <Button
            label={t('invitation.accept')}
            isBusy={isAccepting}
            onPress={acceptInvitation}
            style={styles.button}
          />
        </Row>
      ) : (
        <Row justify="space-between" wrap>
          <AnswerBadge answer={answer} />
          {canAnswer && (
            <TextButton label={t('invitation.change')} onPress={() => setIsChanging(true)} />
          )}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});

export default InviteeAnswer;
