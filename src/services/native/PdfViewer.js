import Pdf from 'react-native-pdf';

// The library accepts any TLS certificate unless `trustAllCerts` is false.
const PdfViewer = ({ url, onLoad, onError, style }) => (
  <Pdf
    source={{ uri: url }}
    trustAllCerts={false}
    fitPolicy={0}
    onLoadComplete={() => onLoad?.()}
    onError={onError}
    style={style}
  />
);

export default PdfViewer;
