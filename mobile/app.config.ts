import type { ConfigContext, ExpoConfig } from 'expo/config';

type Config = Partial<ExpoConfig>;

/** The paths that the server's e-mails link to. */
const MAIL_LINK_PREFIXES = ['/approvals', '/attendance', '/profile', '/requests'];

/** Android draws a real map only for a company that builds in its own Google key. */
function addGoogleMapsKey(config: Config, androidGoogleMapsApiKey?: string): Config {
  if (!androidGoogleMapsApiKey) return config;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: true },
  };
}

/** Opens links to the host of `apiUrl` in the app, if that server's settings identify this build. */
function addAppLinks(config: Config, apiUrl?: string): Config {
  if (!apiUrl?.startsWith('https://')) return config;
  const host = new URL(apiUrl).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: MAIL_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

export default function createConfig({ config }: ConfigContext): Config {
  const configWithMaps = addGoogleMapsKey(config, process.env.GOOGLE_MAPS_ANDROID_KEY);
  return addAppLinks(configWithMaps, process.env.EXPO_PUBLIC_API_URL);
}
