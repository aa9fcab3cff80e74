import { Camera } from 'expo-camera';

import {
  buildPixOverview,
  buildPixParse,
  pressButton,
  refuse,
  renderScreen,
  screen,
  setOffline,
} from '@dev/testing';

import { PixScreen } from './PixScreen';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));

const NEEDS_SETUP = { paymentSetup: 'required', funds: 'locked' };

function renderPix({ setup = {}, handlers = {}, user = {}, camera = 'granted' } = {}) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: camera });
  return renderScreen(<PixScreen />, {
    user,
    handlers: { 'GET /pix': buildPixOverview(setup), ...handlers },
  });
}

describe('the set-up checklist', () => {
  it('lists the steps in order, each with its state', async () => {
    await renderPix({ setup: NEEDS_SETUP });

    const steps = await screen.findAllByLabelText(/^Step/);

    expect(steps.map((step) => step.props.accessibilityLabel)).toEqual([
      expect.stringContaining('Verify your identity. Done'),
      expect.stringContaining('Set up payments. To do'),
      expect.stringContaining('Add funds. Locked'),
    ]);
  });

  it('leads an unverified user to Onboarding', async () => {
    const setup = { identity: 'required', paymentSetup: 'locked', funds: 'locked' };
    await renderPix({ setup, user: { kycStatus: 'none' } });

    await pressButton('Verify identity');

    expect(screen).toHavePathname('/onboarding');
  });

  it('shows the pay options once the terms are accepted', async () => {
    const { backend } = await renderPix({ setup: NEEDS_SETUP });
    await pressButton('Set up payments');
    backend.setHandlers({ 'POST /pix/setup': {}, 'GET /pix': buildPixOverview() });

    await pressButton('Accept and continue');

    expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeOnTheScreen();
  });

  it('shows why the set-up failed', async () => {
    const unavailable = refuse('provider_unavailable', 'Pix is down.', { status: 503 });
    await renderPix({ setup: NEEDS_SETUP, handlers: { 'POST /pix/setup': unavailable } });
    await pressButton('Set up payments');

    await pressButton('Accept and continue');

    expect(await screen.findByText('Pix is down.')).toBeOnTheScreen();
  });

  it('leads a user without dollars to Add funds', async () => {
    await renderPix({ setup: { funds: 'required' } });

    await pressButton('Add funds');

    expect(screen).toHavePathname('/add-funds');
  });
});

describe('the pay options', () => {
  it('omit scanning when the camera is denied', async () => {
    await renderPix({ camera: 'denied' });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan QR' })).toBeNull();
  });

  it('are disabled while offline', async () => {
    await renderPix();
    await screen.findByText('Recent payees');

    await setOffline(true);

    for (const name of [/Scan QR/, /Paste code/, /Enter key/, /Barraca do Coco/]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('are replaced by a notice when the server has no gateway', async () => {
    await renderPix({ setup: { isAvailable: false } });

    expect(await screen.findByText('Pix isn’t available right now')).toBeOnTheScreen();
  });

  it('start a new payment to a recent payee', async () => {
    await renderPix({ handlers: { 'POST /pix/parse': buildPixParse() } });

    await pressButton(/Barraca do Coco/);

    expect(screen).toHavePathname('/pix/pay/parse-1');
  });
});
