import { fetch } from 'expo/fetch';
import * as Calendar from 'expo-calendar/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneCalendar } from '@/services/calendar';
import { shareFromPhone } from '@/services/downloads';
import { pickFile } from '@/services/file-picker';
import { deviceGallery } from '@/services/gallery';
import { phonePhotoStore } from '@/services/photo-store';
import { deleteTransferFiles } from '@/services/transfer-files';

// The production device services. expo-file-system runs on its published in-memory mock.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-calendar/legacy');
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-sharing');

function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

describe('transfer files', () => {
  async function shareExport(content: string) {
    jest.mocked(fetch).mockResolvedValue(new Response(content));
    await shareFromPhone({ uri: 'https://example.com/export' }, 'payroll.csv');
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
  }

  test('an export is still readable after the share sheet has closed', async () => {
    const file = await shareExport('name,hours');
    expect(await file.text()).toBe('name,hours');
  });

  test('deleteTransferFiles deletes a shared export', async () => {
    const file = await shareExport('name,hours');
    deleteTransferFiles();
    expect(file.exists).toBe(false);
  });

  test('deleteTransferFiles leaves no copy of a picked import', async () => {
    const pickerCopy = writeCacheFile('people.csv', 'email,name');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ assets: [{ uri: pickerCopy.uri, name: 'people.csv' }] });
    const upload = new File((await pickFile()).part.uri);
    expect(await upload.text()).toBe('email,name');

    deleteTransferFiles();
    expect([pickerCopy.exists, upload.exists]).toEqual([false, false]);
  });
});

describe('photo store', () => {
  test('a kept photo outlives its cache file', async () => {
    const store = phonePhotoStore();
    const cacheFile = writeCacheFile('receipt.jpg', 'JPEG data');
    await store.keep('receipt', cacheFile.uri);
    store.discard(cacheFile.uri);
    expect(cacheFile.exists).toBe(false);
    expect(await new File((await store.partOf('receipt')).uri).text()).toBe('JPEG data');
  });

  test('wipe deletes the photos and clears the image cache', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
    const store = phonePhotoStore();
    await store.keep('invoice', writeCacheFile('invoice.jpg', 'JPEG data').uri);
    await store.wipe();
    expect(await store.keys()).toEqual([]);
    expect(clearMemoryCache).toHaveBeenCalled();
  });
});

test('a picture without reported dimensions is resized from its decoded size', async () => {
  const image = { width: 4000, height: 2000, saveAsync: async () => ({}), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  await deviceGallery.shrink(
    { uri: 'file:///cache/receipt.heic', width: 0, height: 0 },
    { maxPixels: 2_000_000, quality: 0.6 },
  );
  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
});

describe('calendar', () => {
  const details = { title: 'Site walk', startDate: new Date(0), endDate: new Date(3_600_000), location: '' };

  test('an event goes to the default calendar on iOS and the primary writable one on Android', async () => {
    jest.mocked(Calendar.getDefaultCalendarAsync).mockResolvedValue({ id: 'default' });
    jest.mocked(Calendar.getCalendarsAsync).mockResolvedValue([
      { id: 'read-only', allowsModifications: false, isVisible: true, isPrimary: true },
      { id: 'secondary', allowsModifications: true, isVisible: true },
      { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true },
    ]);
    await phoneCalendar.add({ ...details, notes: '' });
    const expectedId = Platform.select({ ios: 'default', android: 'primary' });
    expect(Calendar.createEventAsync).toHaveBeenCalledWith(expectedId, expect.objectContaining(details));
  });

  test('an update keeps the alarms and notes of the event', async () => {
    const storedFields = { alarms: [{ relativeOffset: -15 }], notes: 'Bring the drawings' };
    jest.mocked(Calendar.getEventAsync).mockResolvedValue(storedFields);
    await phoneCalendar.change('7', details);
    expect(Calendar.updateEventAsync).toHaveBeenCalledWith('7', expect.objectContaining(storedFields));
  });
});
