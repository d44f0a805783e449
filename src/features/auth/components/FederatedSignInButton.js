import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useExchangeSignInCodeMutation } from '../../../api';
import { Button, useAction, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { buildCodeChallenge, generateCodeVerifier } from '../pkce';
import { startSession } from '../session';
import FederatedSignUpSheet from './FederatedSignUpSheet';

const PROVIDER_ICONS = { Google: 'google', Microsoft: 'microsoft' };

/** @param {{provider: import('../../../api/generated/types').IdentityProvider}} props */
const FederatedSignInButton = ({ provider }) => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { browser } = useServices();
  const [exchangeSignInCode] = useExchangeSignInCodeMutation();
  const [pendingSignUp, setPendingSignUp] = useState(null);

  const redeemCode = async credentials => {
    const { session, suggestedName } = await exchangeSignInCode({ body: credentials }).unwrap();
    if (session) {
      await dispatch(startSession(session));
    } else {
      setPendingSignUp({ credentials, suggestedName });
    }
  };

  const [signIn, isSigningIn] = useAction(async () => {
    const codeVerifier = generateCodeVerifier();
    const startUrl = `${provider.startUrl}?codeChallenge=${buildCodeChallenge(codeVerifier)}`;
    const resultUrl = await browser.openAuthSession(startUrl, provider.redirectUrl);
    if (!resultUrl) {
      return;
    }
    const code = new URL(resultUrl).searchParams.get('code');
    if (code) {
      await redeemCode({ code, codeVerifier });
    } else {
      showToast(t('federated.failed', { provider: provider.name }), 'danger');
    }
  });

  return (
    <>
      <Button
        variant="secondary"
        icon={PROVIDER_ICONS[provider.name] ?? 'shield-key-outline'}
        label={t('federated.continueWith', { provider: provider.name })}
        isBusy={isSigningIn}
        onPress={signIn}
      />
      {pendingSignUp && (
        <FederatedSignUpSheet {...pendingSignUp} onClose={() => setPendingSignUp(null)} />
      )}
    </>
  );
};

export default FederatedSignInButton;
