import * as ExpoImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { imagePicker } from './image-picker';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const picker = ExpoImagePicker as unknown as Record<keyof typeof ExpoImagePicker, jest.Mock>;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };
const NOT_REQUESTED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const DENIED_PERMANENTLY = { status: 'denied', granted: false, canAskAgain: false };

const IMAGE = { uri: 'file:///cache/ImagePicker/1.jpg', width: 4032, height: 3024 };
const PICKED_RESULT = { canceled: false, assets: [{ ...IMAGE, fileSize: 1 }] };
const CANCELLED_RESULT = { canceled: true, assets: null };

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'ios', Version: '26.0' });
});

describe('getPermission', () => {
  test.each([
    ['full access', 'granted', GRANTED],
    ['limited access', 'granted', LIMITED],
    ['no request yet', 'undetermined', NOT_REQUESTED],
    ['a denial after which Android prompts again', 'undetermined', DENIED_ONCE],
    ['a permanent denial', 'denied', DENIED_PERMANENTLY],
  ])('reports %s as %s', async (_, expectedState, response) => {
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue(response);

    expect(await imagePicker.getPermission('library')).toBe(expectedState);
  });

  test.each([
    ['ios', '26.0', 'granted'],
    ['android', 29, 'granted'],
    ['android', 28, 'denied'],
  ])('on %s %s, reports the camera without storage as %s', async (OS, Version, expectedState) => {
    Object.assign(Platform, { OS, Version });
    picker.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

    expect(await imagePicker.getPermission('camera')).toBe(expectedState);
  });
});

describe('requestPermission', () => {
  test('returns true for limited library access', async () => {
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(LIMITED);

    expect(await imagePicker.requestPermission('library')).toBe(true);
  });

  test('returns false when the camera is denied', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_ONCE);

    expect(await imagePicker.requestPermission('camera')).toBe(false);
  });

  test('returns false for the camera on Android 9 when storage is denied', async () => {
    Object.assign(Platform, { OS: 'android', Version: 28 });
    picker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(DENIED_ONCE);

    expect(await imagePicker.requestPermission('camera')).toBe(false);
  });
});

describe('pickImage', () => {
  test.each([
    ['library', picker.launchImageLibraryAsync],
    ['camera', picker.launchCameraAsync],
  ] as const)('returns the image from the %s', async (source, launchPicker) => {
    launchPicker.mockResolvedValue(PICKED_RESULT);

    expect(await imagePicker.pickImage(source)).toEqual(IMAGE);
  });

  test('returns null on cancel', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await imagePicker.pickImage('library')).toBeNull();
  });

  test('requests a still image at full quality in a format other than HEIC', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

    await imagePicker.pickImage('library');

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      preferredAssetRepresentationMode: 'compatible',
    });
  });
});

describe('getPendingImage', () => {
  test('returns the image picked before the activity was destroyed', async () => {
    picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await imagePicker.getPendingImage()).toEqual(IMAGE);
  });

  test.each([
    ['no result', null],
    ['a cancelled result', CANCELLED_RESULT],
    ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }],
  ])('returns null for %s', async (_, result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImage()).toBeNull();
  });
});
