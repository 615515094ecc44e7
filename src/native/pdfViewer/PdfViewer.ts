import type {ComponentType} from 'react';

export interface PdfViewerProps {
  /** A URI from `FileStorage.getUri`. */
  uri: string;
  onLoad?: (pageCount: number) => void;
  onError: (error: Error) => void;
}

/** Fills its parent with the document's pages, fitted to the width and scrolling vertically. */
export type PdfViewer = ComponentType<PdfViewerProps>;
