import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useMarkNotificationReadMutation } from '../../api';
import { useAction, useToast } from '../../components';
import { selectOwnMemberships, switchClub } from '../clubs/clubsSlice';
import { useCurrentClub } from '../clubs/hooks';

/** Returns `openNotification({link, id?, clubId?})`, which marks it read and opens it in its club. */
const useOpenNotification = () => {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const navigation = useNavigation();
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
    // An open form would otherwise save to the other club. With unsaved changes, it refuses to close.
    if (navigation.getState().index > 0) {
      navigation.dispatch(StackActions.popToTop());
    }
    if (navigation.getState().index > 0) {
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
