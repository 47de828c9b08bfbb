import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Android draws a real map only for a company that builds in its own Google key. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  if (!androidGoogleMapsApiKey) return config;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: true },
  };
}
