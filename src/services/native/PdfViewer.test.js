import { render, screen } from '@testing-library/react-native';
import PdfViewer from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('verifies the TLS certificate of the document URL', () => {
  render(<PdfViewer url="https://club.example.org/uploads/1" />);

  expect(screen.root).toHaveProp('trustAllCerts', false);
});
