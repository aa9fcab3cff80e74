import { Button } from '@/ui';
import { pressButton, refuse, renderScreen, TIMEOUT } from '@dev/testing';

import { createContact, useIdempotentMutation } from '.';

function ContactButtons() {
  const { mutate } = useIdempotentMutation({
    mutationFn: (name, idempotencyKey) => createContact({ body: { name, idempotencyKey } }),
  });
  return ['Alex', 'Maria'].map((name) => (
    <Button key={name} label={name} onPress={() => mutate(name)} />
  ));
}

it.each([
  ['reuses the key after a timeout', TIMEOUT, 'Alex', 1],
  ['uses a new key for other variables', TIMEOUT, 'Maria', 2],
  ['uses a new key after a success', {}, 'Alex', 2],
  ['uses a new key after a refusal', refuse('invalid', 'Invalid.'), 'Alex', 2],
])('%s', async (_title, answer, secondName, expectedKeyCount) => {
  const { backend } = await renderScreen(<ContactButtons />, {
    handlers: { 'POST /contacts': answer },
  });

  await pressButton('Alex');
  await pressButton(secondName);

  const keys = backend.getRequests('POST /contacts').map(({ body }) => body.idempotencyKey);
  expect(keys).toHaveLength(2);
  expect(new Set(keys).size).toBe(expectedKeyCount);
});
