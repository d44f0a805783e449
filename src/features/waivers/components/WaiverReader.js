import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FileContent, Screen } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { useIsGuest } from '../../clubs/hooks';
import { formatVersion } from '../waivers';
import PreviousSignatureButton from './PreviousSignatureButton';

/** @param {{waiverDocument: import('../../../api/generated/types').WaiverDocument}} props */
const WaiverReader = ({ waiverDocument, isSuperseded, onContinue }) => {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();
  const isGuest = useIsGuest();
  const [isLoaded, setIsLoaded] = useState(false);
  const { athlete, waiver, file, canSign, isMinor } = waiverDocument;
  const isSigned = waiver.status === 'signed';

  const footer = (
    <>
      {isSuperseded && <Banner tone="warning" message={t('errors.waiver_superseded')} />}
      {isSigned && <Banner tone="success" message={t('read.alreadySigned')} />}
      {!canSign && !isSigned && (
        <Banner
          message={isMinor ? t('read.guardianRequired') : t('read.cannotSign')}
          actionLabel={t('read.openFamily')}
          onAction={isMinor && !isGuest ? () => navigation.navigate('Family') : undefined}
        />
      )}
      {canSign && (
        <Button
          variant={isSigned ? 'secondary' : 'primary'}
          label={isSigned ? t('read.signAgain') : t('read.continue')}
          trailingIcon="arrow-right"
          disabled={!isLoaded}
          onPress={onContinue}
        />
      )}
    </>
  );

  return (
    <Screen
      title={waiver.template.title}
      subtitle={joinDetails(formatVersion(waiver.template.version), athlete.name)}
      actions={waiver.signatureId && <PreviousSignatureButton signatureId={waiver.signatureId} />}
      footer={footer}
    >
      <FileContent file={file} onLoad={() => setIsLoaded(true)} />
    </Screen>
  );
};

export default WaiverReader;
