import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  useAcceptProfileInvitationMutation,
  useClaimProfileWithNewLoginMutation,
} from '../../../api';
import { Button, ChoiceRow, ListGroup, Text, TextButton, useAction } from '../../../components';
import { getFirstName } from '../../../utils/people';
import { useCurrentUser } from '../../auth/hooks';
import { startSession } from '../../auth/session';
import useEnterClub from '../../clubs/useEnterClub';
import ClaimForm from './ClaimForm';

/** @param {{invitation: import('../../../api/generated/types').ProfileInvitation}} props */
const ClaimOptions = ({ token, invitation }) => {
  const { t, i18n } = useTranslation('members');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openClub = useEnterClub();
  const [claimProfile] = useClaimProfileWithNewLoginMutation();
  const [acceptInvitation] = useAcceptProfileInvitationMutation();
  const [asGuardian, setAsGuardian] = useState(
    invitation.allowsGuardian && !invitation.needsDateOfBirth,
  );
  const name = getFirstName(invitation.personName);

  const createLogin = async values => {
    const session = await claimProfile({
      token,
      body: { ...values, locale: i18n.language },
    }).unwrap();
    await dispatch(startSession(session));
    await openClub(invitation.clubId);
  };

  const [acceptWithAccount, isAccepting] = useAction(async () => {
    await acceptInvitation({ token, body: { asGuardian } }).unwrap();
    await openClub(invitation.clubId, asGuardian ? [{ name: 'Family' }] : []);
  });

  return (
    <>
      {invitation.allowsSelf && invitation.allowsGuardian && (
        <ListGroup>
          <ChoiceRow
            title={t('claim.guardian')}
            isSelected={asGuardian}
            onPress={() => setAsGuardian(true)}
          />
          <ChoiceRow
            title={t('claim.self', { name })}
            isSelected={!asGuardian}
            onPress={() => setAsGuardian(false)}
          />
        </ListGroup>
      )}
      <Text color="textMuted">
        {asGuardian
          ? t('claim.guardianHint', { name })
          : t(user ? 'claim.accountHint' : 'claim.loginHint')}
      </Text>
      {user && (
        <Button
          label={t('claim.accept', { name: user.name })}
          isBusy={isAccepting}
          onPress={() => acceptWithAccount()}
        />
      )}
      {!user && asGuardian && (
        <Button label={t('claim.createOwnAccount')} onPress={() => navigation.navigate('SignUp')} />
      )}
      {!user && !asGuardian && <ClaimForm invitation={invitation} onSubmit={createLogin} />}
      {!user && (
        <TextButton label={t('claim.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </>
  );
};

export default ClaimOptions;
