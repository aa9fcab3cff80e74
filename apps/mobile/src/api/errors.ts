import { AxiosError, isAxiosError } from 'axios';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n';

export interface ApiError {
  /** The server's code, or `timeout`, `network_error` or `unexpected_error`. */
  code: string;
  /** A sentence for the user. */
  message: string;
  fields: Record<string, string[]>;
  /** True when the server refused the call. Otherwise the call may have taken effect. */
  isRefusal: boolean;
}

/** Describes anything that an API call can throw. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return createFailure('unexpected_error', i18n.t('api.unexpectedError'));
  if (error.code === AxiosError.ETIMEDOUT) return createFailure('timeout', i18n.t('api.timeout'));
  if (!error.response) return createFailure('network_error', i18n.t('api.networkError'));

  const { status, data } = error.response;
  const isRefusal =
    typeof data?.code === 'string' && (status < 500 || data.code === 'provider_unavailable');
  if (!isRefusal) return createFailure('unexpected_error', i18n.t('api.unexpectedError'));
  return { code: data.code, message: data.message, fields: data.fields ?? {}, isRefusal };
}

export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}

/** Sets each field error on its field, and any other error on `formState.errors.root`. */
export function setFormErrors<TValues extends FieldValues>(
  form: Pick<UseFormReturn<TValues>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { fields, message } = toApiError(error);
  const values = form.getValues();
  const fieldErrors = Object.entries(fields).filter(([name]) => name in values);
  for (const [name, messages] of fieldErrors) {
    form.setError(name as Path<TValues>, { message: messages[0] });
  }
  if (fieldErrors.length === 0) form.setError('root', { message });
}

function createFailure(code: string, message: string): ApiError {
  return { code, message, fields: {}, isRefusal: false };
}
