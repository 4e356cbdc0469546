import { Share } from 'react-native';

import type { SharingService } from '../types';

export const sharingService: SharingService = {
  async shareLink({ text, url }) {
    // Android ignores the `url` option.
    await Share.share({ message: `${text}\n${url}` });
  },
};
