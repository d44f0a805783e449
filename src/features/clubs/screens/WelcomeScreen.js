import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow } from '../../../components';
import { getFirstName } from '../../../utils/people';
import BrandScreen from '../../auth/components/BrandScreen';
import { useCurrentUser } from '../../auth/hooks';
import LanguageRow from '../../settings/components/LanguageRow';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation('clubs');
  const user = useCurrentUser();
  return (
    <BrandScreen
      headline={t('welcome.headline')}
      accentHeadline={t('welcome.name', { name: getFirstName(user.name) })}
      message={t('welcome.message')}
      action={
        <IconButton
          icon="cog-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ListGroup>
        <LanguageRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="account-group"
          title={t('join.title')}
          subtitle={t('welcome.joinHint')}
          onPress={() => navigation.navigate('JoinClub')}
        />
        <ListRow
          icon="shield-plus"
          title={t('create.title')}
          subtitle={t('welcome.createHint')}
          onPress={() => navigation.navigate('CreateClub')}
        />
      </ListGroup>
    </BrandScreen>
  );
};

export default WelcomeScreen;
