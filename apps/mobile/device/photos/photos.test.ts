import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { http } from '@/config/http';
import { pickPhoto, uploadPhoto } from '.';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@/device/sessionVault');
// As on a phone, React Native's FormData is in place before axios loads.
jest.mock('axios', () => {
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

function libraryHolds(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///small.${format}` });
  const editor = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
  };
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///taken.heic', width: 0, height: 0 }],
  });
  ImageManipulator.manipulate.mockReturnValue(editor);
  return editor;
}

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2000 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2000 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j becomes a JPEG, resized by %j', async (size, resizes) => {
  const editor = libraryHolds(size);
  expect(await pickPhoto('library')).toEqual({ uri: 'file:///small.jpeg' });
  expect(editor.resize.mock.calls).toEqual(resizes);
});

test('backing out is no problem, but a file that will not open is', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('library')).toEqual({});

  libraryHolds({}).renderAsync.mockRejectedValue(new Error('Could not decode'));
  expect(await pickPhoto('library')).toEqual({ problem: 'unreadable' });
});

test('the camera stays shut without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhoto('camera')).toEqual({ problem: 'cameraDenied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo goes out as the phone's own multipart body, with progress", async () => {
  const adapter = jest.fn(async (config) => {
    config.onUploadProgress({ progress: 0.5 });
    return { config, status: 201, headers: {}, data: { id: 'upload-1' } };
  });
  http.defaults.adapter = adapter;
  const onProgress = jest.fn();

  expect(await uploadPhoto('file:///small.jpeg', onProgress)).toBe('upload-1');
  const [{ url, data }] = adapter.mock.lastCall;
  expect(url).toBe('/uploads');
  expect(data.getParts()).toMatchObject([{ fieldName: 'file', uri: 'file:///small.jpeg' }]);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
