import { launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  // A quality below 1 makes iOS convert HEIC, which the server cannot decode, to JPEG.
  quality: 0.9,
};

export function createPhotoPicker() {
  return {
    /** Resolves with `{ name, size, formValue }`, or null when the user cancels. */
    async pickPhoto() {
      const response = await launchImageLibrary(PICKER_OPTIONS);
      if (response.didCancel) {
        return null;
      }
      if (response.errorCode) {
        throw new Error(
          `launchImageLibrary failed with errorCode ${response.errorCode}`,
        );
      }
      const [{ uri, type, fileName: name, fileSize: size }] = response.assets;
      return { name, size, formValue: { uri, name, type } };
    },
  };
}
