import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListGroup, ListRow } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';

const AccountRows = () => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar person={user} isProminent />}
        title={user.name}
        subtitle={user.email}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {user.hasPassword ? (
        <ListRow
          icon="lock"
          title={t('password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      ) : (
        <ListRow
          icon="lock-plus"
          title={t('password.add')}
          onPress={() => navigation.navigate('ForgotPassword', { email: user.email })}
        />
      )}
    </ListGroup>
  );
};

export default AccountRows;
