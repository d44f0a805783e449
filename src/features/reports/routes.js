import ClubExportScreen from './screens/ClubExportScreen';
import ReportsScreen from './screens/ReportsScreen';

export default {
  club: {
    Reports: { screen: ReportsScreen, linking: 'reports' },
    ClubExport: { screen: ClubExportScreen, linking: 'club-export' },
  },
};
