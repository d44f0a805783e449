import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  CountBadge,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import ExportDataRow from '../../privacy/components/ExportDataRow';
import useOpenPrivacyPolicy from '../../privacy/useOpenPrivacyPolicy';
import { selectFailedItems, selectPendingItems } from '../../sync/syncQueueSlice';
import AccountRows from '../components/AccountRows';
import LanguageRow from '../components/LanguageRow';
import SignOutButton from '../components/SignOutButton';
import ThemeRow from '../components/ThemeRow';

const selectUnsentCount = state =>
  selectPendingItems(state).length + selectFailedItems(state).length;

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const unsentCount = useSelector(selectUnsentCount);

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <AccountRows />
        <SectionHeader title={t('sections.app')} />
        <ListGroup>
          <LanguageRow />
          <ThemeRow />
          <ListRow
            icon="bell"
            title={t('notifications:title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="cloud-sync"
            title={t('sync:title')}
            trailing={unsentCount > 0 && <CountBadge count={unsentCount} />}
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </ListGroup>
        <SectionHeader title={t('sections.privacy')} />
        <ListGroup>
          <ListRow
            icon="account-cancel"
            title={t('moderation:blocked.title')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          {openPrivacyPolicy && (
            <ListRow icon="shield-lock" title={t('privacy:policy')} onPress={openPrivacyPolicy} />
          )}
          <ExportDataRow />
          <ListRow
            icon="delete"
            tone="danger"
            title={t('privacy:deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
