import { Share } from 'react-native';

import { sharingService } from './sharingService';

it('puts the link in the message once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareLink({ text: 'Sale', url: 'https://example.com/1' });

  expect(share).toHaveBeenCalledWith({ message: 'Sale\nhttps://example.com/1' });
});
