import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareService } from './shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const STATEMENT = { name: 'statement.csv', mimeType: 'text/csv', content: 'Date,Amount' };

function getSharedFile(name) {
  return new File(Paths.cache, 'shared', name);
}

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareService.shareText('Receipt');

  expect(share).toHaveBeenCalledWith({ message: 'Receipt' });
});

it('passes a file to the share sheet with its type', async () => {
  await shareService.shareFile(STATEMENT);

  expect(shareAsync).toHaveBeenLastCalledWith(
    getSharedFile('statement.csv').uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('leaves the file readable after the share sheet closes', async () => {
  await shareService.shareFile(STATEMENT);

  expect(await getSharedFile('statement.csv').text()).toBe('Date,Amount');
});

it('deletes the previous file', async () => {
  await shareService.shareFile(STATEMENT);

  await shareService.shareFile({ ...STATEMENT, name: 'next.csv' });

  expect(getSharedFile('statement.csv').exists).toBe(false);
});
