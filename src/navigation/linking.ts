import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from '@/screens/params';

const LINK_PATTERN = /^tagtrip:\/\/(centres|offers|brands)\/[\w.-]+$/;

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['tagtrip://'],
  // Without the filter, a link could open any screen by name with arbitrary params.
  filter: (url) => LINK_PATTERN.test(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      CentreDetail: 'centres/:centreId',
      OfferDetail: 'offers/:offerId',
      Brand: 'brands/:brandId',
    },
  },
};
