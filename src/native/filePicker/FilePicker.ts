import type {LocalFile} from '../LocalFile';

export type DocumentKind = 'audio' | 'pdf' | 'captions';

export type PickResult =
  | {outcome: 'picked'; file: LocalFile}
  | {outcome: 'cancelled'}
  | {outcome: 'denied'};

/** A picked file is a temporary copy. `FileStorage.copyFile` makes it survive a restart. */
export interface FilePicker {
  pickPhoto(): Promise<PickResult>;
  pickVideo(): Promise<PickResult>;
  pickDocument(kind: DocumentKind): Promise<PickResult>;
}
