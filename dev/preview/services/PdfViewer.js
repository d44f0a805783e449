import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';

const renderPage = async (pdf, pageNumber) => {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1.5 });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    style: 'width: 100%',
  });
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  return canvas;
};

const renderPages = async url => {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(url).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => renderPage(pdf, index + 1)),
  );
};

const PdfViewer = ({ url, onLoad, onError, style }) => {
  const containerRef = useRef(null);
  const reportError = useEffectEvent(error => onError?.(error));
  const showPages = useEffectEvent(pages => {
    containerRef.current?.replaceChildren(...pages);
    onLoad?.();
  });

  useEffect(() => {
    renderPages(url).then(
      pages => showPages(pages),
      error => reportError(error),
    );
  }, [url]);

  return (
    <ScrollView style={style}>
      <div ref={containerRef} data-testid="pdf-viewer" />
    </ScrollView>
  );
};

export default PdfViewer;
