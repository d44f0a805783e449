import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';

const MAX_HOME_CLUB_LENGTH = 100;

const HomeClubField = props => {
  const { t } = useTranslation('tournaments');
  return (
    <TextField
      name="homeClub"
      label={t('fields.homeClub')}
      hint={t('fields.homeClubHint')}
      autoCapitalize="words"
      maxLength={MAX_HOME_CLUB_LENGTH}
      {...props}
    />
  );
};

export default HomeClubField;
