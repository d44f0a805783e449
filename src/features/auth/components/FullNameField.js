import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';

const FullNameField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('form.fullName')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
};

export default FullNameField;
