import { getApiUrl } from './getApiUrl';

afterEach(() => {
  global.__DEV__ = true;
});

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('finds the server on the host of Metro in development', () => {
  expect(getApiUrl('laptop.local:8081')).toBe('http://laptop.local:3000');
});

it('uses an HTTPS URL in a release build', () => {
  global.__DEV__ = false;
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com'])('rejects "%s" in a release build', (url) => {
  global.__DEV__ = false;
  process.env.EXPO_PUBLIC_API_URL = url;

  expect(() => getApiUrl()).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
});
