import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

it('passes on a device that has only a passcode', async () => {
  expect(await deviceAuthenticator.authenticate('Confirm')).toBe('passed');
});

it('fails closed on a device with no passcode and no biometrics', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthenticator.authenticate('Confirm')).toBe('not_set_up');
});

it('fails closed when the native module throws', async () => {
  authenticateAsync.mockRejectedValue(new Error('no foreground activity'));

  expect(await deviceAuthenticator.authenticate('Confirm')).toBe('unavailable');
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'locked_out'],
  ['passcode_not_set', 'not_set_up'],
  ['not_available', 'unavailable'],
  ['missing_usage_description', 'unavailable'],
])('reports the error %s as %s', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceAuthenticator.authenticate('Confirm')).toBe(expected);
});
