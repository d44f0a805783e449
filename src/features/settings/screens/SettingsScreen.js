import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, ListGroup, ListRow, Screen, ScrollContent, useAction } from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { signOut } from '../../auth/session';
import LanguageRow from '../components/LanguageRow';
import ThemeRow from '../components/ThemeRow';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const [confirmSignOut] = useAction(() => dispatch(signOut()), {
    confirmation: {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    },
  });

  return (
    <Screen title={t('title')} subtitle={user.email}>
      <ScrollContent>
        <ListGroup>
          <LanguageRow />
          <ThemeRow />
          <ListRow
            icon="cloud-sync-outline"
            title={t('sync:title')}
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </ListGroup>
        <Button
          variant="secondary"
          icon="logout"
          label={t('signOut.action')}
          onPress={confirmSignOut}
        />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
