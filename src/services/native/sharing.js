import { CachesDirectoryPath, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const getCachePath = fileName => `${CachesDirectoryPath}/${fileName}`;

const openShareSheet = options => Share.open({ ...options, failOnCancel: false });

export default {
  shareMessage: message => openShareSheet({ message }),

  async shareTextFile({ fileName, type, text }) {
    const path = getCachePath(fileName);
    await writeFile(path, text, 'utf8');
    await openShareSheet({ url: `file://${path}`, type });
  },

  async shareRemoteFile({ fileName, type, url }) {
    const path = getCachePath(fileName);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: path }).promise;
    if (statusCode !== 200) {
      throw new Error(`download of fileName=${fileName} failed with statusCode=${statusCode}`);
    }
    await openShareSheet({ url: `file://${path}`, type });
  },
};
