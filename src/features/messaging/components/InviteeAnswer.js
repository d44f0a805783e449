import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerTournamentInvitationMutation } from '../../../api';
import { Button, ButtonRow, Column, Row, Text, TextButton, useAction } from '../../../components';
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
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('invitation.decline')}
            isBusy={isDeclining}
            onPress={declineInvitation}
            isCompact
          />
          <Button
            label={t('invitation.accept')}
            isBusy={isAccepting}
            onPress={acceptInvitation}
            isCompact
          />
        </ButtonRow>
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

export default InviteeAnswer;
