import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from './PdfViewer';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

export function NativePdfViewer({
  uri,
  onLoad,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{uri}}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
