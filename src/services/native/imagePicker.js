import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// The `compatible` representation makes iOS convert HEIC to JPEG.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};
const ERROR_CODES = { permission: 'permission_denied', camera_unavailable: 'camera_unavailable' };

const readResponse = ({ didCancel, errorCode, errorMessage, assets }) => {
  if (errorCode) {
    const error = new Error(`image picker failed with errorCode=${errorCode}: ${errorMessage}`);
    throw Object.assign(error, { code: ERROR_CODES[errorCode] });
  }
  return didCancel ? null : { uri: assets[0].uri, name: assets[0].fileName, type: assets[0].type };
};

/** Both resolve to `{uri, name, type}` or null on cancel, and reject with `permission_denied`. */
export default {
  takePhoto: async () => readResponse(await launchCamera(OPTIONS)),
  pickPhoto: async () => readResponse(await launchImageLibrary(OPTIONS)),
};
