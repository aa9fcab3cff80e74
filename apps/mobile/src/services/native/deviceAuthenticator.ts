import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceAuthenticator, DeviceCheckResult } from '../types';

const RESULT_BY_ERROR: Record<LocalAuthenticationError, DeviceCheckResult> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  authentication_failed: 'failed',
  timeout: 'failed',
  unable_to_process: 'failed',
  lockout: 'locked_out',
  not_enrolled: 'not_set_up',
  passcode_not_set: 'not_set_up',
  invalid_context: 'unavailable',
  no_space: 'unavailable',
  not_available: 'unavailable',
  unknown: 'unavailable',
};

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not_set_up';
      const result = await authenticateAsync({ promptMessage });
      // The native modules also return error strings that their type omits.
      return result.success ? 'passed' : (RESULT_BY_ERROR[result.error] ?? 'unavailable');
    } catch {
      return 'unavailable';
    }
  },
};
