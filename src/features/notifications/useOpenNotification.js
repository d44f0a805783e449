import { useLinkTo } from '@react-navigation/native';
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
  const linkTo = useLinkTo();
  const showToast = useToast();
  const currentClub = useCurrentClub();
  const ownMemberships = useSelector(selectOwnMemberships);
  const [markNotificationRead] = useMarkNotificationReadMutation();

  const [openNotification] = useAction(({ id, clubId, link }) => {
    if (id) {
      markNotificationRead({ notificationId: id });
    }
    if (clubId && clubId !== currentClub?.id) {
      if (!ownMemberships?.some(({ membership }) => membership.club.id === clubId)) {
        showToast(t('formerClub'), 'danger');
        return;
      }
      dispatch(switchClub(clubId));
    }
    linkTo(`/${link}`);
  });

  return openNotification;
};

export default useOpenNotification;
