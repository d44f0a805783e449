import TrainingScreen from './screens/TrainingScreen';

export default {
  tabs: {
    Training: { screen: TrainingScreen, linking: 'training' },
  },
};
