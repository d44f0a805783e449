import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  api,
  useListNotificationPreferencesQuery,
  useSaveNotificationPreferenceMutation,
} from '../../../api';
import {
  ListGroup,
  QueryView,
  Screen,
  SwitchRow,
  Text,
  UnderlineTabs,
  useAction,
} from '../../../components';
import { useCurrentUser } from '../../auth/hooks';
import { CATEGORY_ICONS, hasChannel } from '../categories';
import PermissionBanner from '../components/PermissionBanner';

const FIELD_BY_CHANNEL = { push: 'isPushEnabled', mail: 'isMailEnabled' };

/** Moves the switch at once, and back again if the server does not save it. */
const useSavePreference = () => {
  const dispatch = useDispatch();
  const [saveNotificationPreference] = useSaveNotificationPreferenceMutation();

  const [savePreference] = useAction(async body => {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('listNotificationPreferences', undefined, preferences => {
        Object.assign(
          preferences.find(({ category }) => category === body.category),
          body,
        );
      }),
    );
    try {
      await saveNotificationPreference({ body }).unwrap();
    } catch (error) {
      optimisticUpdate.undo();
      throw error;
    }
  });

  return savePreference;
};

const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const user = useCurrentUser();
  const preferencesQuery = useListNotificationPreferencesQuery();
  const savePreference = useSavePreference();
  const [channel, setChannel] = useState('push');
  const field = FIELD_BY_CHANNEL[channel];

  const renderPreference = preference => (
    <SwitchRow
      key={preference.category}
      icon={CATEGORY_ICONS[preference.category]}
      title={t(`categories.${preference.category}`)}
      value={preference[field]}
      onChange={isEnabled => savePreference({ ...preference, [field]: isEnabled })}
    />
  );

  return (
    <Screen title={t('title')} subtitle={t('settings:title')}>
      <UnderlineTabs
        options={Object.keys(FIELD_BY_CHANNEL).map(value => ({
          value,
          label: t(`channels.${value}.label`),
        }))}
        value={channel}
        onChange={setChannel}
      />
      <QueryView query={preferencesQuery}>
        {preferences => (
          <>
            {channel === 'push' && <PermissionBanner />}
            <Text variant="bodySmall" color="textMuted">
              {t(`channels.${channel}.hint`, { email: user.email })}
            </Text>
            <ListGroup>
              {preferences
                .filter(({ category }) => hasChannel(category, channel))
                .map(renderPreference)}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default NotificationSettingsScreen;
