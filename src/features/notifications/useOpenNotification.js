import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useMarkNotificationReadMutation } from '../../api';
import { useAction, useToast } from '../../components';
import { selectOwnMemberships, switchClub } from '../clubs/clubsSlice';
import { useCurrentClub } from '../clubs/hooks';

/** Returns false if a form with unsaved changes stays open to ask first. */
const closeOpenScreens = navigationContainer => {
  const [firstRouteName] = navigationContainer.getRootState().routeNames;
  navigationContainer.resetRoot({ routes: [{ name: firstRouteName }] });
  return navigationContainer.getRootState().routes.every(({ name }) => name === firstRouteName);
};

/** Returns `openNotification({link, id?, clubId?})`, which marks it read and opens it in its club. */
const useOpenNotification = () => {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const showToast = useToast();
  const currentClub = useCurrentClub();
  const ownMemberships = useSelector(selectOwnMemberships);
  const [markNotificationRead] = useMarkNotificationReadMutation();

  /** Returns false if the club stays the same. */
  const changeClub = clubId => {
    if (!ownMemberships?.some(({ membership }) => membership.club.id === clubId)) {
      showToast(t('formerClub'), 'danger');
      return false;
    }
    // A form that stayed open would save to the other club.
    if (!closeOpenScreens(navigationContainer)) {
      return false;
    }
    dispatch(switchClub(clubId));
    return true;
  };

  const [openNotification] = useAction(({ id, clubId, link }) => {
    if (id) {
      markNotificationRead({ notificationId: id });
    }
    if (!clubId || clubId === currentClub?.id || changeClub(clubId)) {
      linkTo(`/${link}`);
    }
  });

  return openNotification;
};

export default useOpenNotification;
