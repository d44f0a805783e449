import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScrollContent } from '../../../components';

/** Replaces a submitted form with what happens next. */
const OutcomeScreen = ({ title, icon, headline, message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The first route is Sign in or Home, depending on the session.
  const openFirstRoute = () =>
    navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });

  return (
    <Screen title={title} footer={<Button label={t('actions.done')} onPress={openFirstRoute} />}>
      <ScrollContent>
        <EmptyState icon={icon} title={headline} message={message} />
      </ScrollContent>
    </Screen>
  );
};

export default OutcomeScreen;
