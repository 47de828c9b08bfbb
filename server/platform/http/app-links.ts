import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

type AppLinkSettings = Pick<Settings, 'IOS_APP_ID' | 'ANDROID_PACKAGE' | 'ANDROID_CERT_SHA256'>;

/** The API and the browser build's sign-in redirect must stay in the browser. */
const IOS_COMPONENTS = [{ '/': '/api/*', exclude: true }, { '/': '/auth/*', exclude: true }, { '/': '*' }];

/** Serves the files that iOS and Android read before they open this server's links in the phone app. */
export function registerAppLinks(
  app: FastifyInstance,
  { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: AppLinkSettings,
): void {
  if (IOS_APP_ID) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: IOS_COMPONENTS }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
        },
      },
    ]);
  }
}
