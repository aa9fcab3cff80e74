/** Returns services whose methods are Jest mocks. The device check passes by default. */
export function createFakeServices({ token = 'test-token' } = {}) {
  let storedToken = token;
  let pushPermission = 'undetermined';

  return {
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async (nextToken) => void (storedToken = nextToken),
      deleteToken: async () => void (storedToken = null),
    },
    deviceAuthenticator: { authenticate: jest.fn(async () => 'passed') },
    pushService: {
      getPermission: jest.fn(async () => pushPermission),
      requestPermission: jest.fn(async () => (pushPermission = 'granted')),
      getToken: jest.fn(async () => ({ token: 'push-token', platform: 'ios' })),
      unregister: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    shareService: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    systemService: {
      enableScreenPrivacy: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      createUploadPart: jest.fn(async ({ uri, name, type }) => new File([uri], name, { type })),
      deleteFile: jest.fn(async () => {}),
    },
  };
}
