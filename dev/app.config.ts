import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tagtrip',
  slug: 'tagtrip-preview',
  version,
  platforms: ['web'],
  web: { favicon: '../assets/splash-icon.png' },
};

export default config;
