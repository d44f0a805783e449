import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../App';
import services from './services';

const PHONE_INSETS = { top: 47, right: 0, bottom: 28, left: 0 };
const PHONE_FRAME = {
  x: 0,
  y: 0,
  width: document.body.clientWidth,
  height: document.body.clientHeight,
};

createRoot(document.getElementById('root')).render(
  <SafeAreaFrameContext value={PHONE_FRAME}>
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>,
);
