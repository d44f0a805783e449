import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../../components';
import { getPersonName } from '../../../utils/people';

/** Opens a message about the session. An athlete with several coaches chooses one first. */
const AskCoachButton = ({ sessionId, coaches }) => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  const openMessage = recipientId =>
    navigation.navigate('NewMessage', { recipientId, practiceSessionId: sessionId });

  return (
    <>
      <Button
        variant="secondary"
        icon="message-outline"
        label={t('feedback.ask')}
        onPress={() => (coaches.length > 1 ? setIsChoosing(true) : openMessage(coaches[0].id))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('feedback.ask')}
          options={coaches.map(coach => ({ value: coach.id, label: getPersonName(coach) }))}
          onChange={openMessage}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default AskCoachButton;
