import * as Clipboard from 'expo-clipboard';

import {
  advanceTime,
  buildPixParse,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
} from '@dev/testing';

import { KeyScreen } from './KeyScreen';
import { PasteScreen } from './PasteScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const CPF = { keyType: 'cpf', formattedKey: '419.876.500-69' };
const PHONE = { keyType: 'phone', formattedKey: '+55 41 98765-0069' };

function renderEntry(element, { parse = buildPixParse(), candidates = [] } = {}) {
  return renderScreen(element, {
    user: { pixReady: true },
    handlers: { 'POST /pix/parse': parse, 'POST /pix/keys/detect': { candidates } },
  });
}

async function typeKey(text) {
  fireEvent.changeText(await screen.findByLabelText('Pix key'), text);
  await advanceTime(300);
  await advanceTime(1);
}

describe('Enter key', () => {
  it('shows the recognised type without looking the key up', async () => {
    const { backend } = await renderEntry(<KeyScreen />, { candidates: [CPF] });

    await typeKey('419.876.500-69');

    expect(await screen.findByLabelText('Recognised: CPF')).toBeOnTheScreen();
    expect(backend.getRequests('POST /pix/parse')).toEqual([]);
  });

  it('disables Continue until an ambiguous key has a type', async () => {
    await renderEntry(<KeyScreen />, { candidates: [CPF, PHONE] });

    await typeKey('41987650069');

    expect(await screen.findByText('Is this a CPF or a mobile number?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('sends the chosen type', async () => {
    const { backend } = await renderEntry(<KeyScreen />, { candidates: [CPF, PHONE] });
    await typeKey('41987650069');

    fireEvent.press(await screen.findByRole('radio', { name: /Mobile number/ }));
    await pressButton('Continue');

    const [{ body }] = backend.getRequests('POST /pix/parse');
    expect(body).toEqual({ pixKey: '41987650069', keyType: 'phone' });
  });

  it('shows a refusal beside the field', async () => {
    await renderEntry(<KeyScreen />, { parse: refuse('pix_key_not_found', 'No such key.') });
    await typeKey('notfound@pix.example');

    await pressButton('Continue');

    expect(await screen.findByText('No such key.')).toBeOnTheScreen();
  });
});

describe('Paste code', () => {
  it('opens the payment of the code on the clipboard', async () => {
    Clipboard.getStringAsync.mockResolvedValue('000201');
    await renderEntry(<PasteScreen />);

    await pressButton('Paste from clipboard');

    expect(screen).toHavePathname('/pix/pay/parse-1');
  });

  it('says so when the clipboard is empty', async () => {
    Clipboard.getStringAsync.mockResolvedValue('');
    await renderEntry(<PasteScreen />);

    await pressButton('Paste from clipboard');

    expect(await screen.findByText(/nothing to paste/)).toBeOnTheScreen();
  });

  it('shows that a code is not recognised', async () => {
    await renderEntry(<PasteScreen />, {
      parse: refuse('pix_code_invalid', 'Code not recognised'),
    });
    fireEvent.changeText(await screen.findByLabelText('Pix copia e cola'), 'hello');

    await pressButton('Continue');

    expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  });
});
