import { Camera } from 'expo-camera';

import {
  act,
  advanceTime,
  buildUser,
  FakeWebSocket,
  pressButton,
  renderScreen,
  screen,
  TIMEOUT,
} from '@dev/testing';

import { OnboardingScreen } from './OnboardingScreen';

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, facing, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: facing }) }));
      useEffect(onCameraReady);
      return null;
    },
  };
});
jest.mock('./shrinkPhoto', () => ({ shrinkPhoto: async (uri) => `small-${uri}` }));

function buildVerification(status, submission) {
  const details = { legalName: 'Sam Sample', dateOfBirth: '1992-03-14', country: 'PT' };
  const createdAt = status === 'rejected' ? '2027-01-04T12:00:00Z' : '2027-01-05T12:00:00Z';
  return { status, submission: { ...details, createdAt, rejectionReason: '', ...submission } };
}

const CHECKING = buildVerification('pending', { state: 'checking' });
const IN_REVIEW = buildVerification('pending', { state: 'in_review' });
const VERIFIED = buildVerification('verified', { state: 'approved' });
const REJECTED = buildVerification('rejected', {
  state: 'rejected',
  rejectionReason: 'Your selfie is too dark.',
});

function renderOnboarding(verification) {
  return renderScreen(<OnboardingScreen />, {
    user: { kycStatus: verification.status },
    handlers: { 'GET /kyc': verification, 'GET /countries': [{ code: 'PT', name: 'Portugal' }] },
  });
}

/** A resubmission starts with the details filled in. */
async function openCamera() {
  const rendered = await renderOnboarding(REJECTED);
  await pressButton('Try again');
  await pressButton('Continue');
  return rendered;
}

async function openSummary() {
  const rendered = await openCamera();
  for (const name of ['Take photo', 'Use photo', 'Take photo', 'Use photo'])
    await pressButton(name);
  return rendered;
}

beforeEach(() => Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' }));

it('can be left for Home', async () => {
  await renderOnboarding({ status: 'none', submission: null });

  await pressButton('Not now');

  expect(screen).toHavePathname('/');
});

it('names each missing detail', async () => {
  await renderOnboarding({ status: 'none', submission: null });

  await pressButton('Get started');
  await pressButton('Continue');

  expect(screen.getByText('Enter your name as it appears on your ID.')).toBeVisible();
  expect(screen.getByText('Choose your date of birth.')).toBeVisible();
  expect(screen.getByText('Choose the country where you live.')).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  await renderOnboarding(REJECTED);

  expect(await screen.findByText('Your selfie is too dark.')).toBeVisible();
});

it('asks for the camera when it is first needed', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await openCamera();

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeVisible();
});

it('offers Settings when the camera is denied', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const { services } = await openCamera();

  await pressButton('Open Settings');

  expect(services.systemService.openSettings).toHaveBeenCalled();
});

it('goes back one step, with the details kept', async () => {
  await openCamera();

  await pressButton('Back');

  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Sam Sample');
});

it('returns to the summary after a retake', async () => {
  await openSummary();

  for (const name of ['Retake the photo of your ID', 'Take photo', 'Use photo']) {
    await pressButton(name);
  }

  expect(screen.getByText('Check and submit')).toBeVisible();
});

it('uploads the shrunk photos of the back and front cameras', async () => {
  const { backend, services } = await openSummary();
  backend.setHandlers({ 'POST /kyc': CHECKING, 'GET /kyc': CHECKING });

  await pressButton('Submit');

  const uris = services.systemService.createUploadPart.mock.calls.map(([{ uri }]) => uri);
  expect(uris).toEqual(['small-back', 'small-front']);
});

it('deletes every photo from the device after submitting', async () => {
  const { backend, services } = await openSummary();
  backend.setHandlers({ 'POST /kyc': CHECKING, 'GET /kyc': CHECKING });

  await pressButton('Submit');
  await screen.findByText('Checking your details');

  const uris = services.systemService.deleteFile.mock.calls.flat();
  expect(uris).toEqual(['back', 'front', 'small-back', 'small-front']);
});

it('retries a timeout with the same key', async () => {
  const { backend } = await openSummary();
  backend.setHandlers({ 'POST /kyc': TIMEOUT });

  await pressButton('Submit');
  await pressButton('Retry');

  const [first, retry] = backend.getRequests('POST /kyc');
  expect(retry.body.get('idempotencyKey')).toBe(first.body.get('idempotencyKey'));
});

it('shows a reviewer’s decision as it arrives', async () => {
  const { backend } = await renderOnboarding(IN_REVIEW);
  backend.setHandlers({ 'GET /kyc': VERIFIED, 'GET /me': buildUser() });

  act(() => FakeWebSocket.latest.receive({ type: 'changed' }));

  expect(await screen.findByText('You’re verified')).toBeVisible();
});

it('refetches the user when polling finds the result of the check', async () => {
  const { backend } = await renderOnboarding(CHECKING);
  await screen.findByText('Checking your details');
  backend.setHandlers({ 'GET /kyc': VERIFIED, 'GET /me': buildUser() });

  await advanceTime(3_000);
  await screen.findByText('You’re verified');

  expect(backend.getRequests('GET /me')).toHaveLength(2);
});
