import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  type PDFDocumentProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Image, ScrollView, StyleSheet} from 'react-native';
import type {PdfViewerProps} from '../../../src/native/pdfViewer/PdfViewer';

interface PageImage {
  uri: string;
  aspectRatio: number;
}

const RENDER_SCALE = 2;

// The worker loads with the page, so that a stored document opens after going offline.
GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

async function renderPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
): Promise<PageImage> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: RENDER_SCALE});
  const {width, height} = viewport;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  await page.render({canvas, viewport}).promise;
  return {uri: canvas.toDataURL(), aspectRatio: width / height};
}

async function renderPages(url: string): Promise<PageImage[]> {
  const pdf = await getDocument({url, worker}).promise;
  try {
    return await Promise.all(
      Array.from({length: pdf.numPages}, (_, index) =>
        renderPage(pdf, index + 1),
      ),
    );
  } finally {
    await pdf.destroy();
  }
}

export function BrowserPdfViewer({
  uri,
  onLoad,
  onError,
}: PdfViewerProps): ReactElement {
  const [pages, setPages] = useState<PageImage[]>([]);
  const showPages = useEffectEvent((renderedPages: PageImage[]) => {
    setPages(renderedPages);
    onLoad?.(renderedPages.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      renderedPages => isCurrent && showPages(renderedPages),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.pages}>
      {pages.map((page, index) => (
        <Image
          key={index}
          aria-label={`Page ${index + 1} of ${pages.length}`}
          source={{uri: page.uri}}
          style={{aspectRatio: page.aspectRatio}}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({pages: {gap: 10}});
