import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';
import { PinMap } from '@/components/map/PinMap';
import { phoneCalendar } from './calendar';
import type { Device } from './device';
import { saveInBrowser, shareFromPhone } from './downloads';
import { pickFile } from './file-picker';
import { deviceGallery } from './gallery';
import { deviceLocation } from './location';
import { browserPhotoStore, phonePhotoStore } from './photo-store';
import { cookieVault, secureVault } from './token-vault';
import { deleteTransferFiles } from './transfer-files';
import { browserSheetSignIn } from './work-account';

export function realDevice(): Device {
  const inBrowser = Platform.OS === 'web';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (inBrowser ? window.location.origin : '');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    vault: inBrowser ? cookieVault : secureVault,
    workAccount: browserSheetSignIn,
    location: deviceLocation,
    gallery: deviceGallery,
    photos: inBrowser ? browserPhotoStore() : phonePhotoStore(),
    calendar: inBrowser ? null : phoneCalendar,
    pickFile,
    saveDownload: inBrowser ? saveInBrowser : shareFromPhone,
    deleteTransferFiles: inBrowser ? undefined : deleteTransferFiles,
    onNetworkChange: addNetworkStateListener,
    Map: PinMap,
  };
}
