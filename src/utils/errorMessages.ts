import {ApiError} from '../api/errors';
import {i18n} from '../i18n/i18n';
import errorMessages from '../i18n/locales/en/errors.json';

function isKnownCode(code: string): code is keyof typeof errorMessages {
  return code in errorMessages;
}

export function getErrorCodeMessage(code: string): string {
  return i18n.t(isKnownCode(code) ? code : 'unknown', {ns: 'errors'});
}

/** Describes a failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(
    error instanceof ApiError ? error.code : 'unknown',
  );
}
