import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import { startCompany } from './company';
import { control, openAppAs, sees, tap, type } from './phone';

let company, staff, manager;
beforeAll(async () => {
  company = await startCompany();
});
beforeEach(async () => {
  ({ staff, manager } = await company.hireTeam());
});

async function submitMedicalRequest() {
  const device = await openAppAs(company, staff, 'medical/new');
  await type('Amount', '300');
  await type('Description', 'Dental treatment');
  await tap('Gallery');
  await control('Remove photo 1');
  await tap('Submit');
  await sees('SGD 300.00 requested');
  return device;
}

async function denyCamera() {
  const device = await openAppAs(company, staff, 'claims/new');
  device.gallery.mayUseCamera = async () => false;
  await tap('Camera');
  await sees('Lanyard cannot use the camera');
}

test('a photo from the camera is added to the form', async () => {
  const picture = { uri: 'file:///cache/camera.jpg', width: 600, height: 800 };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  await openAppAs(company, staff, 'claims/new');
  await tap('Camera');
  await control('Take photo', { disabled: true });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await tap('Take photo');
  await control('Remove photo 1');
});

test('with the camera permission denied, the gallery still adds a photo', async () => {
  await denyCamera();
  await tap('Gallery');
  await control('Remove photo 1');
});

test('a screen reader announces that the camera permission is denied', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await denyCamera();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/camera/)),
  );
});

test('a picked file that cannot be decoded is deleted', async () => {
  const device = await openAppAs(company, staff, 'medical/new');
  device.gallery.shrink = () => Promise.reject(new Error('Unsupported image format'));
  device.photos.discard = jest.fn();
  await tap('Gallery');
  await sees('1 photo could not be added');
  expect(device.photos.discard).toHaveBeenCalledWith('file:///cache/receipt.jpg');
});

test('a medical request is submitted with its photo', async () => {
  await submitMedicalRequest();
  expect((await staff.call('listMedical')).items).toMatchObject([
    { amount: '300.00', status: 'pending', photoIds: [expect.any(String)] },
  ]);
});

test('a medical photo is deleted from the phone after submission', async () => {
  const device = await submitMedicalRequest();
  await waitFor(async () => expect(await device.photos.keys()).toEqual([]));
});

test('a medical photo is loaded with the session token and is not cached', async () => {
  await submitMedicalRequest();
  screen.unmount();
  await openAppAs(company, manager, 'approvals');
  await tap(/Site Worker/);
  await tap('Open photo 1');
  await sees('Photo 1 of 1');

  const expectedProps = {
    cachePolicy: 'none',
    source: { headers: { Authorization: `Bearer ${manager.token}` } },
  };
  const [thumbnail, fullSize] = screen.UNSAFE_getAllByType(Image);
  expect(thumbnail.props).toMatchObject(expectedProps);
  expect(fullSize.props).toMatchObject(expectedProps);
});
