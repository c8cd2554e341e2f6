import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImagePicker, ImageSource, PickedImage } from '../image-picker';

const ANDROID_10_API_LEVEL = 29;

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  // Any lower quality makes the picker re-encode the image.
  quality: 1,
  // iOS otherwise returns HEIC, which an older Android phone cannot decode after an import.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const LIBRARY_PERMISSION = {
  get: getMediaLibraryPermissionsAsync,
  request: requestMediaLibraryPermissionsAsync,
};
const CAMERA_PERMISSION = {
  get: getCameraPermissionsAsync,
  request: requestCameraPermissionsAsync,
};

function listRequiredPermissions(source: ImageSource) {
  if (source === 'library') return [LIBRARY_PERMISSION];
  // Before Android 10, `launchCameraAsync` also rejects without the storage permission.
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return needsStorage ? [CAMERA_PERMISSION, LIBRARY_PERMISSION] : [CAMERA_PERMISSION];
}

function toPickedImage(result: ImagePickerResult): PickedImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const imagePicker: ImagePicker = {
  getPermission: async (source) => {
    const responses = await Promise.all(listRequiredPermissions(source).map(({ get }) => get()));
    if (responses.every(({ granted }) => granted)) return 'granted';
    // Android reports the status `denied` after one refusal, although it still prompts again.
    const isBlocked = responses.some(({ granted, canAskAgain }) => !granted && !canAskAgain);
    return isBlocked ? 'denied' : 'undetermined';
  },

  requestPermission: async (source) => {
    for (const { request } of listRequiredPermissions(source)) {
      const { granted } = await request();
      if (!granted) return false;
    }
    return true;
  },

  pickImage: async (source) => {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return toPickedImage(await launchPicker(PICKER_OPTIONS));
  },

  getPendingImage: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImage(result) : null;
  },
};
