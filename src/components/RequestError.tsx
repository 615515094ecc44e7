import {hasErrorCode} from '../api/errors';
import {getErrorMessage} from '../utils/errorMessages';
import {FieldError} from './FieldError';

interface RequestErrorProps {
  error: unknown;
  /** Error codes that the form shows elsewhere, such as beside a field. */
  ignoredCodes?: string[];
}

/** Says why a form's request failed. */
export function RequestError({error, ignoredCodes = []}: RequestErrorProps) {
  if (!error || ignoredCodes.some(code => hasErrorCode(error, code))) {
    return null;
  }
  return <FieldError message={getErrorMessage(error)} />;
}
