import inputLimits from '../api/inputLimits.json';
import {i18n} from '../i18n/i18n';
import {isWithinLimit} from './text';

// Validators for react-hook-form: each returns true, or the message to show beside the field.

const t = i18n.getFixedT(null, 'auth');
const limits = inputLimits.Registration;

const EMAIL_PATTERN = /^[^\s@]+@(?:[^\s@.,]+\.)+[^\s@.,]{2,}$/;

export const MIN_PASSWORD_LENGTH = limits.password.minLength;
export const RESET_CODE_LENGTH = inputLimits.PasswordReset.code.maxLength;

export function validateDisplayName(displayName: string): true | string {
  return (
    isWithinLimit(displayName, limits.displayName) ||
    t('errors.displayName', limits.displayName)
  );
}

export function validateEmail(email: string): true | string {
  if (!email.includes('@')) {
    return t('errors.emailMissing');
  }
  return (
    (isWithinLimit(email, limits.email) && EMAIL_PATTERN.test(email.trim())) ||
    t('errors.emailIncomplete')
  );
}

export function validateCurrentPassword(password: string): true | string {
  return password !== '' || t('errors.passwordMissing');
}

export function validateNewPassword(password: string): true | string {
  // Unlike other text, a password is not trimmed.
  const characterCount = Array.from(password).length;
  if (characterCount < limits.password.minLength) {
    return t('errors.passwordShort', limits.password);
  }
  return (
    characterCount <= limits.password.maxLength ||
    t('errors.passwordLong', limits.password)
  );
}

export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function validateResetCode(code: string): true | string {
  return (
    removeNonDigits(code).length === RESET_CODE_LENGTH ||
    t('errors.code', {length: RESET_CODE_LENGTH})
  );
}
