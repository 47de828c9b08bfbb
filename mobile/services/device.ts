import type { ComponentType } from 'react';
import type { MapProps } from '@/components/map/DrawnMap';
import type { DeviceCalendar } from './calendar';
import type { SaveDownload } from './downloads';
import type { PickFile } from './file-picker';
import type { Gallery } from './gallery';
import type { LocationService } from './location';
import type { PhotoStore } from './photo-store';
import type { PushService } from './push';
import type { TokenVault } from './token-vault';
import type { WorkAccountService } from './work-account';

/** All that the app needs of the device it runs on. An entry point chooses each one and hands them in. */
export interface Device {
  /** The backend's origin. */
  apiUrl: string;
  vault: TokenVault;
  workAccount: WorkAccountService;
  location: LocationService;
  gallery: Gallery;
  photos: PhotoStore;
  calendar: DeviceCalendar | null;
  pickFile: PickFile;
  saveDownload: SaveDownload;
  /** Deletes the copies that `pickFile` and `saveDownload` keep. Absent in a browser, which keeps none. */
  deleteTransferFiles?(): void;
  /** A hint only: whether the app is offline is decided by whether the backend answers. */
  onNetworkChange(listener: () => void): { remove(): void };
  push?: PushService;
  Map: ComponentType<MapProps>;
}

let handedIn: Device | undefined;

export function installDevice(services: Device): void {
  handedIn = services;
}

export function device(): Device {
  if (!handedIn) throw new Error('The app was started without its device services');
  return handedIn;
}
