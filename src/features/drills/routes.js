import AssignDrillScreen from './screens/AssignDrillScreen';
import DrillDetailScreen from './screens/DrillDetailScreen';
import DrillFormScreen from './screens/DrillFormScreen';
import DrillProgressScreen from './screens/DrillProgressScreen';

export default {
  club: {
    DrillDetail: { screen: DrillDetailScreen, linking: 'drills/:drillId' },
    DrillForm: { screen: DrillFormScreen, linking: 'drill-form' },
    AssignDrill: { screen: AssignDrillScreen, linking: 'drills/:drillId/assign' },
    DrillProgress: { screen: DrillProgressScreen, linking: 'drills/:drillId/progress' },
  },
};
