import { AppState } from 'react-native';

import {
  act,
  advanceTime,
  fakeAudio,
  fakeRecorder,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
  setOffline,
} from '@dev/testing';

import { Composer } from '../Composer';

const TRANSCRIBE = 'POST /assistant/transcribe';
const TRANSCRIPT = {
  text: 'Send Alex 50 dollars',
  alternatives: [{ text: 'Send Alex 15 dollars', amount: '15' }],
};

async function renderComposer(transcript = TRANSCRIPT) {
  const onSend = jest.fn();
  const result = await renderScreen(<Composer canSend onSend={onSend} />, {
    handlers: { [TRANSCRIBE]: transcript },
  });
  return { ...result, onSend };
}

const getMicrophone = () => screen.getByRole('button', { name: /^(Talk|Stop recording)$/ });
const getInput = () => screen.getByLabelText('Message');

async function touchMicrophone(eventName, { pageX = 300, durationMs = 1000 } = {}) {
  fireEvent(getMicrophone(), eventName, { nativeEvent: { pageX, pageY: 700 } });
  await advanceTime(1);
  await advanceTime(durationMs);
}

async function holdAndRelease() {
  await touchMicrophone('responderGrant');
  await touchMicrophone('responderRelease');
}

beforeEach(() => jest.clearAllMocks());

it('puts the transcript in the field without sending it', async () => {
  const { onSend } = await renderComposer();

  await holdAndRelease();

  expect(getInput()).toHaveDisplayValue('Send Alex 50 dollars');
  expect(onSend).not.toHaveBeenCalled();
});

it('appends the transcript to typed text', async () => {
  await renderComposer({ text: 'For lunch', alternatives: [] });
  fireEvent.changeText(getInput(), 'Pay Alex 10');

  await holdAndRelease();

  expect(getInput()).toHaveDisplayValue('Pay Alex 10 For lunch');
});

it('shows a timer and how to cancel while held', async () => {
  await renderComposer();

  await touchMicrophone('responderGrant');

  expect(screen.getByText('0:02')).toBeVisible();
  expect(screen.getByText('Slide to cancel')).toBeVisible();
});

it('swaps a ten for its teen in one tap', async () => {
  await renderComposer();
  await holdAndRelease();

  await pressButton('Did you say 15?');

  expect(getInput()).toHaveDisplayValue('Send Alex 15 dollars');
});

it('withdraws the alternative after an edit', async () => {
  await renderComposer();
  await holdAndRelease();

  fireEvent.changeText(getInput(), 'Send Alex 50 euros');

  expect(screen.queryByRole('button', { name: 'Did you say 15?' })).toBeNull();
});

it('uploads nothing after sliding away', async () => {
  const { backend } = await renderComposer();
  await touchMicrophone('responderGrant');

  await touchMicrophone('responderMove', { pageX: 150 });
  await touchMicrophone('responderRelease');

  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
  expect(backend.getRequests(TRANSCRIBE)).toEqual([]);
});

it('keeps recording after a short tap', async () => {
  await renderComposer();

  await touchMicrophone('responderGrant', { durationMs: 100 });
  await touchMicrophone('responderRelease');

  expect(screen.getByRole('button', { name: 'Cancel recording' })).toBeVisible();
  expect(fakeRecorder.stop).not.toHaveBeenCalled();
});

it('starts and stops on a screen reader’s activation', async () => {
  await renderComposer();

  await touchMicrophone('accessibilityAction');
  await touchMicrophone('accessibilityAction');

  expect(getInput()).toHaveDisplayValue('Send Alex 50 dollars');
});

it('stops by itself before the server’s limit', async () => {
  await renderComposer();

  await touchMicrophone('responderGrant', { durationMs: 29_900 });

  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
});

it('stops when the app moves to the background', async () => {
  const { backend } = await renderComposer();
  await touchMicrophone('responderGrant');
  const [, listener] = AppState.addEventListener.mock.lastCall;

  act(() => listener('background'));
  await advanceTime(1000);

  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
  expect(backend.getRequests(TRANSCRIBE)).toEqual([]);
});

it('stops when the connection is lost', async () => {
  await renderComposer();
  await touchMicrophone('responderGrant');

  await setOffline(true);

  expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
});

it('interrupts other apps’ audio while recording', async () => {
  await renderComposer();

  await touchMicrophone('responderGrant');

  expect(fakeAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
});

it('releases the audio session afterwards', async () => {
  await renderComposer();

  await holdAndRelease();

  expect(fakeAudio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

it('deletes the recording afterwards', async () => {
  const { services } = await renderComposer();

  await holdAndRelease();

  expect(services.systemService.deleteFile).toHaveBeenCalledWith(fakeRecorder.uri);
});

it('does not record the press that opened the permission prompt', async () => {
  fakeAudio.getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderComposer();

  await holdAndRelease();

  expect(screen.getByText(/The microphone is ready/)).toBeVisible();
  expect(fakeRecorder.record).not.toHaveBeenCalled();
});

it('offers typing and Settings when the microphone is denied', async () => {
  fakeAudio.getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  fakeAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { services } = await renderComposer();
  await holdAndRelease();

  await pressButton('Open Settings');

  expect(screen.getByText(/^Type your message/)).toBeVisible();
  expect(services.systemService.openSettings).toHaveBeenCalled();
});

it('offers typing when the recorder cannot start', async () => {
  fakeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('microphone is in use'));
  await renderComposer();

  await holdAndRelease();

  expect(screen.getByRole('alert')).toHaveTextContent(/microphone isn’t available/);
});

it('shows the server’s reason when transcription fails', async () => {
  await renderComposer(refuse('no_speech', 'Dito didn’t hear anything.'));

  await holdAndRelease();

  expect(screen.getByRole('alert')).toHaveTextContent(/Type your message instead.*didn’t hear/);
});

it('disables the microphone while offline', async () => {
  await renderComposer();

  await setOffline(true);

  expect(getMicrophone()).toBeDisabled();
});
