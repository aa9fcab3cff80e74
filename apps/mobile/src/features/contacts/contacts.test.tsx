import {
  advanceTime,
  buildContact,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
} from '@dev/testing';

import { ContactsScreen } from './ContactsScreen';
import { NewContactScreen } from './NewContactScreen';

it('searches on the server after a pause in typing', async () => {
  const { backend } = await renderScreen(<ContactsScreen />, {
    handlers: { 'GET /contacts': { results: [buildContact()], next: null } },
  });

  fireEvent.changeText(await screen.findByPlaceholderText('Search contacts'), 'a');
  fireEvent.changeText(screen.getByPlaceholderText('Search contacts'), 'al ');
  await advanceTime(300);

  expect(backend.getRequests('GET /contacts').map(({ query }) => query.search)).toEqual(['', 'al']);
});

it('shows a refused handle beside its field', async () => {
  const fields = { identifier: ['Nobody on Dito has the handle @alx.'] };
  await renderScreen(<NewContactScreen />, {
    handlers: { 'POST /contacts': refuse('handle_not_found', 'Not found.', { fields }) },
  });

  fireEvent.changeText(await screen.findByLabelText('Handle or email'), '@alx');
  await pressButton('Add contact');

  expect(await screen.findByText(fields.identifier[0])).toBeOnTheScreen();
});

it('prefills the name that the assistant did not know', async () => {
  await renderScreen(<NewContactScreen />, { params: { name: 'Priya' } });

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Priya');
});
