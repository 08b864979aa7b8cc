import { errorText } from '../i18n';
import { AuthFailure } from '../sync';
import { text } from './i18n';

export function authErrorText(error: unknown): string {
  return error instanceof AuthFailure ? text(`failure.${error.reason}`) : errorText(error);
}
