import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Modal } from 'react-native';
import { startCompany } from './company';
import { pressAndroidBack, suspendApp } from './native-events';
import { control, doesNotSee, enterCode, openApp, openAppAs, sees, tap, type } from './phone';

let company, user;
beforeAll(async () => {
  company = await startCompany();
});
beforeEach(async () => {
  user = await company.hire();
});

async function openEditedForm() {
  await openAppAs(company, user, 'overtime/new');
  await type('Reason', 'Concrete pour');
}

describe('Back', () => {
  test('leads from a deep-linked screen to Home', async () => {
    await openAppAs(company, user, 'claims');
    await sees('No claims yet');
    pressAndroidBack();
    await sees('Not clocked in');
  });

  test('asks before it leaves an edited form', async () => {
    await openEditedForm();
    pressAndroidBack();
    await tap('Discard');
    await sees('Not clocked in');
  });

  test('closes a dialog and keeps the form', async () => {
    await openEditedForm();
    await tap('Back');
    await sees('Discard your changes?');
    pressAndroidBack();
    await doesNotSee('Discard your changes?');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Concrete pour');
  });

  test('closes the camera and keeps the form', async () => {
    await openAppAs(company, user, 'claims/new');
    await tap('Camera');
    await control('Take photo');
    pressAndroidBack();
    await doesNotSee('Fit the whole page in view');
    await control('Save draft');
  });

  test('on the lock screen exits the app and does not reach the form', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await openAppAs(company, user, 'claims/new');
    await type('Amount', '15');
    suspendApp(30);
    await screen.findByLabelText('Code');

    pressAndroidBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
    await enterCode(company, user);
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('15');
  });
});

test('a dialog is padded by the height of the keyboard', async () => {
  await openEditedForm();
  await tap('Back');
  const modal = screen.UNSAFE_getByType(Modal);
  const [container] = within(modal).UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');

  fireEvent(container, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }));
  await waitFor(() => expect(container).toHaveStyle({ paddingBottom: 300 }));
});

describe('when the app is killed during a gallery pick', () => {
  async function interruptPick(path) {
    const device = await openAppAs(company, user, path);
    const pictures = await device.gallery.pick(1);
    device.gallery.pick = jest.fn(() => new Promise(() => undefined));
    await tap('Gallery');
    await waitFor(() => expect(device.gallery.pick).toHaveBeenCalled());
    screen.unmount();
    device.gallery.recoverPick = jest.fn(async () => pictures);
    return device;
  }

  test('a receipt is added to the reopened claim form', async () => {
    openApp(await interruptPick('claims/new'), 'claims/new');
    await control('Remove photo 1');
  });

  test('a medical document is not added to a claim form', async () => {
    const device = await interruptPick('medical/new');
    openApp(device, 'claims/new');
    await sees('Location found');
    expect(device.gallery.recoverPick).not.toHaveBeenCalled();
  });
});
