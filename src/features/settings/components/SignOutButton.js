import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, useAction } from '../../../components';
import { signOut } from '../../auth/session';

const SignOutButton = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const [confirmSignOut] = useAction(() => dispatch(signOut()), {
    confirmation: {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    },
  });
  return (
    <Button
      variant="secondary"
      icon="logout"
      label={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
};

export default SignOutButton;
