import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetCurrentUserQuery, useUpdateCurrentUserMutation } from '../../api';
import { selectIsOnline } from '../../api/connectionSlice';

/** Keeps the account's locale, which mail and the inbox use, equal to the app's language. */
const useAccountLocaleSync = () => {
  const { language } = useTranslation().i18n;
  const isOnline = useSelector(selectIsOnline);
  const { data: user } = useGetCurrentUserQuery();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const isOutdated = Boolean(user) && user.locale !== language;

  useEffect(() => {
    if (isOutdated && isOnline) {
      updateCurrentUser({ body: { locale: language } });
    }
  }, [isOutdated, isOnline, language, updateCurrentUser]);
};

export default useAccountLocaleSync;
