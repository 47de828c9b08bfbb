import { NO_SESSION } from '@lanyard/core/rules/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { endSession, useSession } from '@/stores/session';
import { refusalOf } from '@/utils/refusals';
import { api } from './api';
import { device } from './device';

const OWED_KEY = 'sign-out-owed';

async function tellServer(): Promise<boolean> {
  return api('signOut', {}).then(
    () => true,
    (error) => refusalOf(error).code === NO_SESSION.code,
  );
}

/** Wipes the device at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const telling = tellServer();
  // The navigator starts from the browser's URL, and the next user must start on Home.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
  await endSession();
  const appearanceKey = useAppearance.persist.getOptions().name;
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key !== appearanceKey));
  await device().photos.wipe();
  device().deleteTransferFiles?.();
  // Only the server can remove a browser's cookie, so it is told when it next answers.
  if (device().vault.usesCookie) await AsyncStorage.setItem(OWED_KEY, 'yes');
  if (await telling) await AsyncStorage.removeItem(OWED_KEY);
}

export async function finishSignOut(): Promise<void> {
  if (!(await AsyncStorage.getItem(OWED_KEY))) return;
  if (useSession.getState().userId || (await tellServer())) await AsyncStorage.removeItem(OWED_KEY);
}
