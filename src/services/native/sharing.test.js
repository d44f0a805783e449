import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import sharing from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text as a cached UTF-8 file', async () => {
  await sharing.shareTextFile({ fileName: 'log.csv', type: 'text/csv', text: 'Müller' });

  expect(writeFile).toHaveBeenCalledWith('/cache/log.csv', 'Müller', 'utf8');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/log.csv',
    type: 'text/csv',
  });
});

test('does not treat closing the share sheet as an error', async () => {
  await sharing.shareMessage('Join us');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join us', failOnCancel: false });
});

test('rejects a failed download', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });

  const result = sharing.shareRemoteFile({
    fileName: 'club.zip',
    url: 'https://club.example.org/export',
  });

  await expect(result).rejects.toThrow('statusCode=404');
});
