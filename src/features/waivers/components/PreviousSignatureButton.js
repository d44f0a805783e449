import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

const PreviousSignatureButton = ({ signatureId }) => {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="history"
      label={t('record.previous')}
      onPress={() => navigation.navigate('WaiverRecord', { signatureId })}
    />
  );
};

export default PreviousSignatureButton;
