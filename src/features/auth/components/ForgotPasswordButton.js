import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components';
import { spacing } from '../../../theme';

/** Sits directly under a password field. `getEmail()` prefills the reset form. */
const ForgotPasswordButton = ({ getEmail }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('forgotPassword.link')}
      onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});

export default ForgotPasswordButton;
