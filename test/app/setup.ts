import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { closeCache } from '@/services/cache';
import { syncDrafts } from '@/services/draft-sync';
import { setOnline } from '@/stores/connection';
import { hideToast } from '@/stores/toast';
import { closeCompanies } from './company';
import { network } from './network';

// The mocks that these native libraries publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Its published mock gives no id.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// Android's pickers look for their native halves as they load. The picker's own helpers then answer for them.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = { dismiss: async () => true };

configure({ asyncUtilTimeout: 30_000 });

/** react-native-modal's use of it is not ours to change. */
const NOT_OURS = /^InteractionManager has been deprecated/;
let complaints = [];

beforeEach(() => {
  // Answers from a real server arrive when they will, and so not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(async () => {
  cleanup();
  await syncDrafts();
  closeCache();
  hideToast();
  network.hasSignal = true;
  setOnline(true);
  await AsyncStorage.clear();
  expect(complaints.filter((complaint) => !NOT_OURS.test(complaint))).toEqual([]);
});

afterAll(closeCompanies);
