/** The picker is cancelled until `setFile({ name, size, formValue })` is called. */
export function createFakeFilePicker() {
  let file = null;
  return {
    pickFile: async () => file,
    setFile(value) {
      file = value;
    },
  };
}
