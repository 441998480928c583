import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePicker } from '../ImagePicker';

export const expoImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }

    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      // iOS then transcodes HEIC photos to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (result.canceled) {
      return { status: 'canceled' };
    }

    const files = result.assets.map((asset) => ({
      uri: asset.uri,
      name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
      mimeType: asset.mimeType ?? 'image/jpeg',
      // On Android `asset.fileSize` describes the source, not the returned file.
      sizeBytes: null,
    }));
    return { status: 'picked', value: files };
  },
};
