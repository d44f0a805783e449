import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components';
import { MIN_PASSWORD_LENGTH } from '../passwordSchema';

const NewPasswordField = props => {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('validation.minLength', { min: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
};

export default NewPasswordField;
