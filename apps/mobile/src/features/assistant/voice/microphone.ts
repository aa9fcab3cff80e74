import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

// Android's LOW_QUALITY preset is narrowband AMR, which loses the consonants.
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

/** `just_granted`: the system prompt has interrupted the press, so nothing is recorded yet. */
export async function requestMicrophone(): Promise<'granted' | 'just_granted' | 'denied'> {
  if ((await getRecordingPermissionsAsync()).granted) return 'granted';
  return (await requestRecordingPermissionsAsync()).granted ? 'just_granted' : 'denied';
}

export async function startRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    // Music that keeps playing, as it does by default on iOS, would be recorded with the speech.
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseAudioSession();
    throw error;
  }
}

/** Returns the URI of the recording. */
export async function stopRecorder(recorder: AudioRecorder): Promise<string> {
  try {
    await recorder.stop();
  } finally {
    await releaseAudioSession();
  }
  if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
  return recorder.uri;
}

/** Lets other apps' audio resume. A failure here must not lose the recording. */
async function releaseAudioSession(): Promise<void> {
  await Promise.allSettled([
    setAudioModeAsync({ allowsRecording: false }).then(() => setIsAudioActiveAsync(false)),
  ]);
}
