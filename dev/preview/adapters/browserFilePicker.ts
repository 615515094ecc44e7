import type {
  DocumentKind,
  FilePicker,
  PickResult,
} from '../../../src/native/filePicker/FilePicker';

const ACCEPTED_DOCUMENT_TYPES: Record<DocumentKind, string> = {
  audio: 'audio/*',
  pdf: 'application/pdf',
  captions: '.vtt,.srt',
};

async function pickFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) {
    return {outcome: 'cancelled'};
  }
  return {
    outcome: 'picked',
    file: {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    },
  };
}

export const browserFilePicker: FilePicker = {
  pickPhoto(): Promise<PickResult> {
    return pickFile('image/*');
  },

  pickVideo(): Promise<PickResult> {
    return pickFile('video/*');
  },

  pickDocument(kind: DocumentKind): Promise<PickResult> {
    return pickFile(ACCEPTED_DOCUMENT_TYPES[kind]);
  },
};
