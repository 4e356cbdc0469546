const DEFAULT_DEVELOPMENT_PORT = '3000';

/** `developmentHost` is the host that served the bundle, with or without its port. */
export function getApiUrl(developmentHost = 'localhost'): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;

  if (__DEV__) {
    const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_DEVELOPMENT_PORT;
    return configuredUrl || `http://${developmentHost.replace(/:\d+$/, '')}:${port}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL; received "${configuredUrl}"`);
  }
  return configuredUrl;
}
