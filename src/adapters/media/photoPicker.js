import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

const getAssetUris = (result) => (result?.assets ?? []).map((asset) => asset.uri);

/** `source` is 'camera' or 'gallery'. */
export const photoPicker = {
  /** Resolves to whether the permission is granted. */
  async requestPermission(source) {
    const permission =
      source === 'camera'
        ? await ImagePicker.requestCameraPermissionsAsync()
        : await ImagePicker.requestMediaLibraryPermissionsAsync();
    return permission.granted;
  },

  /** Resolves to the selected images' URIs, which is an empty array if the user cancels. */
  async selectImages(source, selectionLimit) {
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : await ImagePicker.launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: selectionLimit > 1,
            orderedSelection: true,
            selectionLimit,
          });
    return getAssetUris(result);
  },

  /** Resolves, once, to the URIs of a selection that finished after Android destroyed the app's activity. */
  getInterruptedSelection: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
