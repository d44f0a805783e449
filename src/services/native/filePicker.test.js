import { keepLocalCopy, pick } from '@react-native-documents/picker';
import filePicker from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf', allFiles: 'public.item' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const PICKED_FILE = { uri: 'content://provider/1', name: 'rules.pdf', type: 'application/pdf' };

test('resolves to a local copy of the picked file', async () => {
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/rules.pdf' }]);

  expect(await filePicker.pickFile(['pdf'])).toEqual({
    ...PICKED_FILE,
    uri: 'file:///cache/rules.pdf',
  });
});

test('resolves to null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile(['pdf'])).toBeNull();
});

test('rejects when the copy fails', async () => {
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);

  await expect(filePicker.pickFile(['pdf'])).rejects.toThrow('disk full');
});
