// Adds an image to the photo library, with add-only access.
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

// From Android 11, adding needs no permission, and asking would be refused.
const ANDROID_11 = 30;

export async function askToAddPhotos() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await requestPermissionsAsync(true, [])).granted;
}

export const addToPhotos = (file) => Asset.create(file.uri);
