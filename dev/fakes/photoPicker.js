import { createFakeFilePicker } from './filePicker';

export function createFakePhotoPicker() {
  const { pickFile, setFile } = createFakeFilePicker();
  return { pickPhoto: pickFile, setPhoto: setFile };
}
