import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

// iOS delivers the result while the picker is still sliding away, and reports no end of that animation. A modal below
// the picker cannot be dismissed meanwhile: it would stay on the screen and block every touch.
const IOS_DISMISSAL_MS = 700;

const waitForDismissal = () => new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));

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

  /** Resolves, once the picker has closed, to the selected images' URIs, which is an empty array if the user cancels. */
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
    if (Platform.OS === 'ios') await waitForDismissal();
    return getAssetUris(result);
  },

  /** Resolves, once, to the URIs of a selection that finished after Android destroyed the app's activity. */
  getInterruptedSelection: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),
};
