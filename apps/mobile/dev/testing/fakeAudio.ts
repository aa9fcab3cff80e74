/** The recorder that `useAudioRecorder` returns in tests. */
export const fakeRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: () => ({ durationMillis: 2000, metering: -20 }),
};

/** Replaces expo-audio, which has no Jest mock. The microphone is allowed by default. */
export const fakeAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => fakeRecorder,
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
};
