/** A picked or stored file on this device. */
export interface LocalFile {
  /** Usable as an `Image` source. It expires with the process, so never persist it. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}
