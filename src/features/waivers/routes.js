import PaperWaiverScreen from './screens/PaperWaiverScreen';
import SignWaiverScreen from './screens/SignWaiverScreen';
import WaiverListScreen from './screens/WaiverListScreen';
import WaiverRecordScreen from './screens/WaiverRecordScreen';
import WaiverTemplateDetailScreen from './screens/WaiverTemplateDetailScreen';
import WaiverTemplateFormScreen from './screens/WaiverTemplateFormScreen';
import WaiverTemplateListScreen from './screens/WaiverTemplateListScreen';

export default {
  club: {
    WaiverList: { screen: WaiverListScreen, linking: 'waivers' },
    SignWaiver: { screen: SignWaiverScreen, linking: 'waivers/:templateId' },
    PaperWaiver: { screen: PaperWaiverScreen, linking: 'waivers/:templateId/paper/:userId' },
    WaiverRecord: { screen: WaiverRecordScreen, linking: 'waiver-signatures/:signatureId' },
    WaiverTemplateList: { screen: WaiverTemplateListScreen, linking: 'waiver-templates' },
    WaiverTemplateDetail: {
      screen: WaiverTemplateDetailScreen,
      linking: 'waiver-templates/:templateId',
    },
    WaiverTemplateForm: { screen: WaiverTemplateFormScreen, linking: 'waiver-template-form' },
  },
};
