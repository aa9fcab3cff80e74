/** A minimal payment screen, for the tests of Review and Result. */
import { screen } from '@testing-library/react-native';

import { createTransaction, previewTransaction } from '@/api';
import { useReview } from '@/review';
import { Button } from '@/ui';

import { advanceTime, confirmReview, pressButton, renderRoutes } from './render';
import { buildPreview, buildTransaction } from './samples';

function PaymentButton({ label, ...overrides }) {
  const openReview = useReview();
  const request = {
    title: 'Send money',
    successTitle: 'Sent',
    loadPreview: async () => (await previewTransaction({ body: {} })).data,
    confirm: async ({ idempotencyKey, preview }) => {
      const body = { idempotencyKey, quoteId: preview.quote?.id };
      return { transaction: (await createTransaction({ body })).data };
    },
    ...overrides,
  };
  return <Button label={label} onPress={() => openReview(request)} />;
}

function renderPaymentScreens({ handlers, request, ...options }) {
  return renderRoutes(
    {
      '(app)/send': () => <PaymentButton label="Pay" {...request} />,
      '(app)/add-funds': () => <PaymentButton label="Deposit" />,
    },
    {
      ...options,
      handlers: {
        'POST /transactions/preview': buildPreview(),
        'POST /transactions': buildTransaction(),
        ...handlers,
      },
    },
  );
}

export async function openReview(handlers = {}, options = {}) {
  const result = await renderPaymentScreens({ handlers, url: '/send', ...options });
  await pressButton('Pay');
  await screen.findByText('Send money');
  await advanceTime(10);
  return result;
}

export async function submitPayment(handlers = {}, options = {}) {
  const result = await openReview(handlers, options);
  await confirmReview();
  await advanceTime(500);
  return result;
}

export async function restartApp(handlers) {
  screen.unmount();
  return renderPaymentScreens({ handlers });
}

export function getSentKeys(backend) {
  return backend.getRequests('POST /transactions').map(({ body }) => body.idempotencyKey);
}
