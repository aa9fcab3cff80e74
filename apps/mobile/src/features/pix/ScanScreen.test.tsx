import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import {
  act,
  advanceTime,
  buildPixParse,
  fireEvent,
  NO_ANSWER,
  pressButton,
  refuse,
  renderScreen,
  screen,
} from '@dev/testing';

import { ScanScreen } from './ScanScreen';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics');

const NOT_RECOGNISED = refuse('pix_code_invalid', 'Code not recognised');

function renderScanner({
  parse = buildPixParse(),
  camera = { status: 'granted' },
  pixReady = true,
} = {}) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(camera);
  return renderScreen(<ScanScreen />, {
    user: { pixReady },
    handlers: { 'POST /pix/parse': parse },
  });
}

async function showCode({ frameCount = 1 } = {}) {
  const { onBarcodeScanned } = (await screen.findByTestId('pix-camera')).props;
  act(() => {
    for (let frame = 0; frame < frameCount; frame += 1) onBarcodeScanned({ data: '000201' });
  });
  await advanceTime(1);
}

beforeEach(() => jest.clearAllMocks());

it('opens the payment of a scanned code', async () => {
  await renderScanner();

  await showCode();

  expect(screen).toHavePathname('/pix/pay/parse-1');
});

it('plays one haptic and sends one request for a code seen in many frames', async () => {
  const { backend } = await renderScanner({ parse: NO_ANSWER });

  await showCode({ frameCount: 5 });

  expect(backend.getRequests('POST /pix/parse')).toHaveLength(1);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it('stops at an invalid code', async () => {
  const { backend } = await renderScanner({ parse: NOT_RECOGNISED });
  await showCode();
  await screen.findByText('Code not recognised');

  await showCode();

  expect(backend.getRequests('POST /pix/parse')).toHaveLength(1);
});

it('reads the next code after Scan again', async () => {
  const { backend } = await renderScanner({ parse: NOT_RECOGNISED });
  await showCode();
  backend.setHandlers({ 'POST /pix/parse': buildPixParse() });

  await pressButton('Scan again');
  await showCode();

  expect(screen).toHavePathname('/pix/pay/parse-1');
});

it('turns the torch on', async () => {
  await renderScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('pix-camera')).toHaveProp('enableTorch', true);
});

it('starts the camera once the user allows it', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await renderScanner({ camera: { status: 'undetermined' } });

  expect(await screen.findByTestId('pix-camera')).toBeOnTheScreen();
});

it('prompts once more after a denial that is not final, on Android only', async () => {
  const denial = { status: 'denied', canAskAgain: true };
  Camera.requestCameraPermissionsAsync.mockResolvedValue(denial);

  await renderScanner({ camera: denial });
  await screen.findByText('Camera access is off');

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it('links to Settings when the camera is denied', async () => {
  const { services } = await renderScanner({ camera: { status: 'denied', canAskAgain: false } });

  await pressButton('Open Settings');

  expect(services.systemService.openSettings).toHaveBeenCalled();
});

it('offers key entry when the camera fails to start', async () => {
  await renderScanner();
  fireEvent(await screen.findByTestId('pix-camera'), 'mountError');
  await screen.findByText('The camera didn’t start');

  await pressButton(/Enter key/);

  expect(screen).toHavePathname('/pix/key');
});

it('sends a user who is not set up to the checklist', async () => {
  await renderScanner({ pixReady: false });

  expect(screen).toHavePathname('/pix');
});
