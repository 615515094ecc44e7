import type {ReactNode} from 'react';
import {FieldError} from '../../../components/FieldError';
import type {FileUpload} from '../hooks/useFileUpload';
import {ChooseFileButton} from './ChooseFileButton';
import {UploadCard} from './UploadCard';

interface FileFieldProps {
  upload: FileUpload;
  error?: string;
  /** The card of the attached file, if there is one. An upload takes its position. */
  children: ReactNode;
}

export function FileField({upload, error, children}: FileFieldProps) {
  if (upload.file) {
    return <UploadCard upload={upload} file={upload.file} />;
  }
  return (
    <>
      {children || <ChooseFileButton upload={upload} />}
      <FieldError message={error} />
    </>
  );
}
