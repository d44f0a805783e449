import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../controls/IconButton';

const BackButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A link that was opened before sign-in has no screen under it.
  const leaveScreen = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);

  return (
    <IconButton
      icon="chevron-left"
      label={t('actions.back')}
      variant={variant}
      onPress={leaveScreen}
    />
  );
};

export default BackButton;
