import CertificationFormScreen from './screens/CertificationFormScreen';
import DocumentDetailScreen from './screens/DocumentDetailScreen';
import DocumentsScreen from './screens/DocumentsScreen';
import LicenseFormScreen from './screens/LicenseFormScreen';
import VerificationQueueScreen from './screens/VerificationQueueScreen';

export default {
  club: {
    Documents: { screen: DocumentsScreen, linking: 'documents/:userId?' },
    DocumentDetail: { screen: DocumentDetailScreen, linking: 'documents/:userId/:documentId' },
    LicenseForm: { screen: LicenseFormScreen, linking: 'license-form' },
    CertificationForm: { screen: CertificationFormScreen, linking: 'certification-form' },
    VerificationQueue: { screen: VerificationQueueScreen, linking: 'verification-queue' },
  },
};
