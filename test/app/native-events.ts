import { APP_SCHEME } from '@lanyard/core/rules/addresses';
import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { tap } from './phone';

export function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

/**
 * Advances `Date.now` for the rest of the test file. Setting it back would leave the cache persister's
 * throttle timer pending for `minutes`, which keeps the Jest worker alive.
 */
export function advanceClock(minutes: number) {
  const getPreviousTime = Date.now;
  Date.now = () => getPreviousTime() + minutes * 60_000;
}

export function suspendApp(minutes: number) {
  emitAppState('background');
  advanceClock(minutes);
  emitAppState('active');
}

/** Delivers a link to the running app. */
export function emitDeepLink(path: string, prefix = `${APP_SCHEME}://`) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url: prefix + path }));
}

/** Android sends Back to an open modal's window, and otherwise to `BackHandler`. */
export function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Opens the native picker of the field `label` and selects `localDateTime` (`YYYY-MM-DDTHH:mm`). */
export async function pickDateTime(label: string, localDateTime: string) {
  const date = new Date(localDateTime);
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    await tap(label);
  } else {
    await tap(label);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await tap('Done');
  }
}
