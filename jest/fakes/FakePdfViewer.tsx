import {useEffect, useEffectEvent} from 'react';
import {Text} from 'react-native';
import type {PdfViewerProps} from '../../src/native/pdfViewer/PdfViewer';

/** Loads one page and shows the document's URI as text. */
export function FakePdfViewer({uri, onLoad}: PdfViewerProps) {
  const reportLoad = useEffectEvent(() => onLoad?.(1));
  useEffect(() => reportLoad(), [uri]);
  return <Text>{uri}</Text>;
}
