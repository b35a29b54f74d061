import { openDatabaseAsync } from 'expo-sqlite';
import { Share } from 'react-native';

import { deviceServices } from './deviceServices';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('deviceServices', () => {
  it('opens the database again after a failure, and never after a success', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue({});

    await expect(deviceServices.openDatabase()).rejects.toThrow('disk I/O error');
    await deviceServices.openDatabase();
    await deviceServices.openDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
  });

  it('passes the text to the share sheet as its message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await deviceServices.shareText('Quote');

    expect(share).toHaveBeenCalledWith({ message: 'Quote' });
  });

  it('resolves when the user cancels the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await expect(deviceServices.shareText('Quote')).resolves.toBeUndefined();
  });
});
