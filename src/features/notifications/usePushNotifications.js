import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { useCurrentClub } from '../clubs/hooks';
import {
  markPushPermissionRequested,
  selectHasRequestedPushPermission,
} from '../settings/settingsSlice';
import useOpenNotification from './useOpenNotification';

/** Asks once per phone, when the user has a club that could send something. */
const useInitialPermissionRequest = () => {
  const dispatch = useDispatch();
  const { crashReporter, permissions } = useServices();
  const hasClub = Boolean(useCurrentClub());
  const hasRequested = useSelector(selectHasRequestedPushPermission);

  useEffect(() => {
    if (hasClub && !hasRequested) {
      dispatch(markPushPermissionRequested());
      permissions.requestNotificationPermission().catch(crashReporter.captureError);
    }
  }, [hasClub, hasRequested, crashReporter, dispatch, permissions]);
};

const useIncomingMessages = () => {
  const dispatch = useDispatch();
  // Outside a navigator, `useNavigation` returns the container.
  const navigationContainer = useNavigation();
  const { buildHref } = useLinkBuilder();
  const { crashReporter, localNotifications, permissions, pushService } = useServices();

  const isLinkOnScreen = link => {
    const { name, params } = navigationContainer.getCurrentRoute();
    return AppState.currentState === 'active' && buildHref(name, params) === `/${link}`;
  };

  const handleMessage = useEffectEvent(
    async ({ id, clubId, category, title, body, link, isSilent }) => {
      dispatch(api.util.invalidateTags(['notifications']));
      const isInOpenThread = category === 'messages' && isLinkOnScreen(link);
      if (!isSilent && !isInOpenThread && (await permissions.hasNotificationPermission())) {
        const data = { id, link, clubId: clubId ?? '' };
        await localNotifications.showNotification({ id, title, body, data });
      }
    },
  );

  useEffect(() => {
    const removeListener = pushService.onMessage(message =>
      handleMessage(message).catch(crashReporter.captureError),
    );
    pushService.register();
    return () => {
      removeListener();
      pushService.unregister();
    };
  }, [crashReporter, pushService]);
};

const useNotificationPresses = () => {
  const { crashReporter, localNotifications } = useServices();
  const openNotification = useOpenNotification();

  const handlePress = useEffectEvent(data => {
    // The link of Home is the empty string.
    if (data?.link !== undefined) {
      openNotification(data);
    }
  });

  useEffect(() => {
    localNotifications
      .getInitialPress()
      .then(data => handlePress(data), crashReporter.captureError);
    return localNotifications.addPressListener(data => handlePress(data));
  }, [crashReporter, localNotifications]);
};

/** For a whole session: updates the badge, shows pushed messages and opens pressed notifications. */
const usePushNotifications = () => {
  useInitialPermissionRequest();
  useIncomingMessages();
  useNotificationPresses();
};

export default usePushNotifications;
