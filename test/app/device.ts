import { Blob } from 'node:buffer';
import { DrawnMap } from '@/components/map/DrawnMap';
import type { Device } from '@/services/device';
import { backstage } from './company';

/** A phone's services, in memory. Hand the same one to `openApp` twice for a restart. */
export function standInDevice(apiUrl: string, changes: Partial<Device> = {}): Device {
  const files = new Map();
  let token = null;
  return {
    apiUrl,
    vault: { usesCookie: false, read: async () => token, write: async (next) => void (token = next) },
    workAccount: { prepare: async () => async () => null },
    location: {
      locate: async () => ({ fix: { lat: 1.3, lng: 103.8, accuracyM: 20 } }),
      openSettings: jest.fn(),
    },
    gallery: {
      mayUseCamera: async () => true,
      pick: async () => [{ uri: 'file:///cache/receipt.jpg', width: 600, height: 800 }],
      recoverPick: async () => [],
      shrink: async ({ uri }) => ({ uri, byteCount: 100_000 }),
    },
    photos: {
      keep: async (key) =>
        void files.set(key, new Blob([Buffer.from(await backstage(null, 'receipt'), 'base64')])),
      discard: () => undefined,
      uriOf: async (key) => (files.has(key) ? `file:///documents/${key}.jpg` : null),
      partOf: async (key) => files.get(key) ?? null,
      keys: async () => [...files.keys()],
      remove: async (key) => void files.delete(key),
      wipe: async () => files.clear(),
    },
    calendar: null,
    pickFile: async () => null,
    saveDownload: jest.fn(),
    onNetworkChange: () => ({ remove: () => undefined }),
    Map: DrawnMap,
    ...changes,
  };
}

/** A sign-in sheet that returns an ID token for `user`. */
export function createWorkAccount(company, user): Device['workAccount'] {
  return {
    async prepare({ nonce }) {
      return () => company.ask('idToken', user.email, nonce);
    },
  };
}
