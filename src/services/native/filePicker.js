import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

const TYPES_BY_KIND = {
  pdf: [types.pdf],
  image: Platform.select({
    ios: ['public.jpeg', 'public.png'],
    android: ['image/jpeg', 'image/png'],
  }),
  // Providers label CSV files inconsistently; the server identifies the content.
  table: [types.allFiles],
};

export default {
  /** `kinds` are `pdf`, `image` or `table`. Resolves to `{uri, name, type}`, or null on cancel. */
  async pickFile(kinds) {
    try {
      const [file] = await pick({ type: kinds.flatMap(kind => TYPES_BY_KIND[kind]) });
      const name = file.name ?? 'file';
      // Access to the provider's URI is temporary, and a failed upload is retried later.
      const [copy] = await keepLocalCopy({
        files: [{ uri: file.uri, fileName: name }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      return { uri: copy.localUri, name, type: file.type ?? 'application/octet-stream' };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
