import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * A layer above the navigator. iOS cannot present a modal, the camera or the share sheet while
 * another modal is closing, so there the layer is a plain view on the window.
 */
const Overlay = ({ onClose, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );

export default Overlay;
