import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createApiClient } from '@/api/client';
import { getApiUrl } from '@/api/getApiUrl';
import { App } from '@/App';
import { linking } from '@/navigation/linking';
import { layout } from '@/theme';

import { browserSharingService, browserSystemService } from './browserServices';
import { createFakeServices } from './fakes/createFakeServices';

const fakes = createFakeServices();
const services = {
  ...fakes,
  api: createApiClient(getApiUrl(window.location.hostname)),
  sharing: browserSharingService,
  system: browserSystemService,
};

// Lets the browser console and Playwright drive the fakes, e.g. fakes.push.emitOpen({ ... }).
Object.assign(window, { fakes });

// react-native-web mirrors styles below a View with `dir`; modals inherit it from the document.
const directionProps = { dir: services.system.isRtl ? 'rtl' : 'ltr' };
document.documentElement.dir = directionProps.dir;

// A reload restores only the screens that a link can open on a phone.
const { pathname } = window.location;
window.history.replaceState(null, '', linking.filter?.(`tagtrip:/${pathname}`) ? pathname : '/');

function Preview(): ReactNode {
  return (
    <View {...directionProps} style={layout.fill}>
      <App services={services} />
    </View>
  );
}

registerRootComponent(Preview);
