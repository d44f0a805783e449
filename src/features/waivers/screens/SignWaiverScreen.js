import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetWaiverDocumentQuery } from '../../../api';
import { QueryScreen, Skeleton } from '../../../components';
import { useActingAthlete } from '../../clubs/hooks';
import SignatureForm from '../components/SignatureForm';
import WaiverReader from '../components/WaiverReader';

/** Reading comes before signing, and again when a new version appears in between. */
const SignWaiverScreen = ({ route }) => {
  const { t } = useTranslation('waivers');
  const actingAthlete = useActingAthlete();
  const { templateId, userId = actingAthlete?.id } = route.params;
  const documentQuery = useGetWaiverDocumentQuery({ templateId, userId });
  const [readVersion, setReadVersion] = useState(null);

  const renderStep = waiverDocument => {
    const { version } = waiverDocument.waiver.template;
    return version === readVersion ? (
      <SignatureForm waiverDocument={waiverDocument} />
    ) : (
      <WaiverReader
        key={version}
        waiverDocument={waiverDocument}
        isSuperseded={readVersion !== null}
        onContinue={() => setReadVersion(version)}
      />
    );
  };

  return (
    <QueryScreen
      query={documentQuery}
      title={t('read.title')}
      skeleton={<Skeleton cardHeights={[480]} rowCount={0} />}
    >
      {renderStep}
    </QueryScreen>
  );
};

export default SignWaiverScreen;
