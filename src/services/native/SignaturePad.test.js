import { writeFile } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import SignaturePad from './SignaturePad';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');

test('converts the drawn data URL to a file that can be uploaded', async () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);

  await screen.root.props.onOK('data:image/png;base64,AAAA');

  expect(writeFile).toHaveBeenCalledWith('/cache/signature.png', 'AAAA', 'base64');
  expect(onChange).toHaveBeenCalledWith({
    uri: 'file:///cache/signature.png',
    name: 'signature.png',
    type: 'image/png',
  });
});
