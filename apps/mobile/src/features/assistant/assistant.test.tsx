import {
  advanceTime,
  buildChatMessage,
  fireEvent,
  NO_ANSWER,
  pressButton,
  renderScreen,
  screen,
  SERVER_ERROR,
  setOffline,
  TIMEOUT,
} from '@dev/testing';

import { AssistantScreen } from './AssistantScreen';
import * as threadModule from './Thread';

const LIST = 'GET /assistant/messages';
const CREATE = 'POST /assistant/messages';
const OPTIONS = [{ label: 'Alex Silva', text: '@alexsilva' }];

async function renderAssistant({ messages = [], handlers = {}, ...options } = {}) {
  const result = await renderScreen(<AssistantScreen />, {
    ...options,
    handlers: {
      [LIST]: { results: messages, next: null },
      [CREATE]: NO_ANSWER,
      'GET /assistant/suggestions': { suggestions: [{ label: 'My balance', text: 'balance' }] },
      ...handlers,
    },
  });
  await advanceTime(10);
  return result;
}

function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    buildChatMessage({ id: `message-${index}`, text: `Reply ${index}` }),
  );
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send message');
}

afterEach(() => jest.restoreAllMocks());

describe('an empty conversation', () => {
  it('sends a suggestion on a tap', async () => {
    const { backend } = await renderAssistant();

    await pressButton('My balance');

    expect(backend.getRequests(CREATE)[0].body.text).toBe('balance');
  });

  it('tells an unverified user that money is locked', async () => {
    await renderAssistant({ user: { kycStatus: 'none' } });

    expect(screen.getByText('Verify your identity first')).toBeVisible();
  });
});

describe('sending', () => {
  it('shows the message and a typing indicator until the reply arrives', async () => {
    await renderAssistant();

    await sendText('pay Alex 10');

    expect(screen.getByText('pay Alex 10')).toBeVisible();
    expect(screen.getByLabelText('Dito is replying')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('shows the reply without waiting for the history', async () => {
    const { backend } = await renderAssistant();
    backend.setHandlers({ [CREATE]: buildChatMessage({ text: 'Which Alex?' }), [LIST]: NO_ANSWER });

    await sendText('pay Alex 10');

    expect(await screen.findByText('Which Alex?')).toBeVisible();
    expect(screen.getByText('pay Alex 10')).toBeVisible();
  });

  it('retries a failed message with the same idempotency key', async () => {
    const { backend } = await renderAssistant({ handlers: { [CREATE]: TIMEOUT } });
    await sendText('pay Alex 10');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = backend.getRequests(CREATE);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('keeps a failed message when another is sent', async () => {
    const { backend } = await renderAssistant({ handlers: { [CREATE]: SERVER_ERROR } });
    await sendText('pay Alex 10');
    await screen.findByText(/^Not sent/);
    backend.setHandlers({ [CREATE]: NO_ANSWER });

    await sendText('balance');

    expect(screen.getByText('pay Alex 10')).toBeVisible();
  });

  it('keeps the draft and disables Send while offline', async () => {
    await renderAssistant();
    fireEvent.changeText(screen.getByLabelText('Message'), 'pay Alex 10');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('pay Alex 10');
  });
});

describe('replies', () => {
  it('sends the text of a tapped option', async () => {
    const { backend } = await renderAssistant({
      messages: [buildChatMessage({ options: OPTIONS })],
    });

    await pressButton('Alex Silva');

    expect(backend.getRequests(CREATE)[0].body.text).toBe('@alexsilva');
  });

  it('hides the options of an earlier question', async () => {
    await renderAssistant({
      messages: [buildChatMessage({ id: 'newer' }), buildChatMessage({ options: OPTIONS })],
    });

    expect(screen.queryByRole('button', { name: 'Alex Silva' })).toBeNull();
  });

  it('opens the link of an amount row', async () => {
    const row = {
      label: 'Euro',
      detail: '',
      amountMinor: 20_00,
      currency: 'EUR',
      link: '/currency/EUR',
    };
    await renderAssistant({ messages: [buildChatMessage({ topic: 'balance', rows: [row] })] });

    await pressButton(/Euro/);

    expect(screen).toHavePathname('/currency/EUR');
  });

  it('opens the contact form from the offer to add an unknown name', async () => {
    const link = { label: 'Add Zoe', path: '/contacts/new?name=Zoe' };
    await renderAssistant({ messages: [buildChatMessage({ link })] });

    await pressButton('Add Zoe');

    expect(screen).toHavePathname('/contacts/new');
  });
});

describe('the history', () => {
  it('offers Retry when it cannot be loaded', async () => {
    const { backend } = await renderAssistant({ handlers: { [LIST]: SERVER_ERROR } });
    backend.setHandlers({ [LIST]: { results: buildMessages(1), next: null } });

    await pressButton('Retry');

    expect(await screen.findByText('Reply 0')).toBeVisible();
  });

  it('loads older messages at the top', async () => {
    const [newer, older] = buildMessages(2);
    const listPage = ({ query }) =>
      query.cursor ? { results: [older], next: null } : { results: [newer], next: 'cursor-1' };
    await renderAssistant({ handlers: { [LIST]: listPage } });

    fireEvent(screen.getByTestId('chat-thread'), 'endReached');

    expect(await screen.findByText('Reply 1')).toBeVisible();
  });

  it('mounts a bounded number of rows for 1,000 messages', async () => {
    await renderAssistant({ messages: buildMessages(1000) });
    const thread = screen.getByTestId('chat-thread');
    const layout = { x: 0, y: 0, width: 400, height: 700 };

    fireEvent(thread, 'layout', { nativeEvent: { layout } });
    fireEvent(thread, 'contentSizeChange', 400, 80_000);
    screen.getAllByTestId('chat-message').forEach((row, index) =>
      fireEvent(row, 'layout', {
        nativeEvent: { layout: { ...layout, y: index * 80, height: 80 } },
      }),
    );
    await advanceTime(2000);

    expect(screen.getAllByTestId('chat-message').length).toBeLessThan(60);
  });

  it('does not render the thread on a keystroke', async () => {
    const renderThread = jest.spyOn(threadModule, 'Thread');
    await renderAssistant({ messages: buildMessages(20) });
    expect(renderThread).toHaveBeenCalled();
    renderThread.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'p');

    expect(renderThread).not.toHaveBeenCalled();
  });

  it('is cleared by a new conversation, after a question', async () => {
    const { backend } = await renderAssistant({ messages: buildMessages(1) });
    backend.setHandlers({ 'DELETE /assistant/messages': {}, [LIST]: { results: [], next: null } });

    await pressButton('New conversation');
    await pressButton('Start new conversation');

    expect(await screen.findByText('What can I do for you?')).toBeVisible();
    expect(backend.getRequests('DELETE /assistant/messages')).toHaveLength(1);
  });
});
