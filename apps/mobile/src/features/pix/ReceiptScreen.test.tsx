import {
  advanceTime,
  buildPixReceipt,
  fireEvent,
  pressButton,
  renderScreen,
  screen,
} from '@dev/testing';

import { ReceiptScreen } from './ReceiptScreen';

function renderReceipt(receipt = buildPixReceipt()) {
  return renderScreen(<ReceiptScreen />, {
    params: { id: 'transaction-1' },
    handlers: { 'GET /pix/payments/:id': receipt, 'PUT /pix/payments/:id/note': receipt },
  });
}

it('shows the merchant the status and the end-to-end id', async () => {
  await renderReceipt();

  expect(await screen.findByText('Pagamento concluído')).toBeOnTheScreen();
  expect(screen.getByText(buildPixReceipt().endToEndId)).toBeOnTheScreen();
});

it('shares the proof in Portuguese, without the note', async () => {
  const { services } = await renderReceipt(buildPixReceipt({ note: 'Overpriced' }));

  await pressButton('Share receipt');

  const [text] = services.shareService.shareText.mock.lastCall;
  expect(text).toContain('Pagamento concluído\n\nValor: R$25,00\nPara: Barraca do Coco');
  expect(text).not.toContain('Overpriced');
});

it('cannot be shared while pending', async () => {
  await renderReceipt(buildPixReceipt({ status: 'pending' }));

  await screen.findByText('Pagamento em processamento');

  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});

it('follows a pending payment to its final status', async () => {
  const { backend } = await renderReceipt(buildPixReceipt({ status: 'pending' }));
  await screen.findByText('Pagamento em processamento');
  backend.setHandlers({ 'GET /pix/payments/:id': buildPixReceipt() });

  await advanceTime(3_000);

  expect(await screen.findByText('Pagamento concluído')).toBeOnTheScreen();
});

it('saves a note', async () => {
  const { backend } = await renderReceipt();
  await pressButton(/Add a note/);
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Coconut');

  await pressButton('Save');

  expect(backend.getRequests('PUT /pix/payments/:id/note')[0].body).toEqual({ note: 'Coconut' });
});

it('starts a split of the payment', async () => {
  await renderReceipt();

  await pressButton(/Split this/);

  expect(screen).toHavePathnameWithParams('/add-expense?transactionId=transaction-1');
});
