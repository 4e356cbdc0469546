import { reloadAppAsync } from 'expo';
import * as Updates from 'expo-updates';
import { Appearance, I18nManager } from 'react-native';

import { systemService } from './systemService';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-updates', () => ({ reloadAsync: jest.fn(async () => undefined) }));

it.each([true, false])('sets both direction flags to %s', (isRtl) => {
  const spies = [jest.spyOn(I18nManager, 'allowRTL'), jest.spyOn(I18nManager, 'forceRTL')];

  systemService.setRtl(isRtl);

  expect(spies.map((spy) => spy.mock.lastCall)).toEqual([[isRtl], [isRtl]]);
});

it('restarts through expo-updates', async () => {
  await systemService.restart();

  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

it('restarts through reloadAppAsync where expo-updates rejects', async () => {
  Updates.reloadAsync.mockRejectedValueOnce(new Error('Not supported in development'));

  await systemService.restart();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme "%s" as the colour scheme "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemService.setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
