import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

// An Android document provider may omit both, and a multipart upload requires them.
const DEFAULT_NAME = 'file';
const DEFAULT_TYPE = 'application/octet-stream';

async function pickDocument() {
  try {
    // Providers disagree on the MIME type of CSV, so a type filter would hide valid files.
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Access to a picked `uri` is temporary, and a file may be uploaded more than once. */
async function copyFileToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`cannot copy ${uri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

export function createFilePicker() {
  return {
    /** Resolves with `{ name, size, formValue }`, or null when the user cancels. `size` is null when unknown. */
    async pickFile() {
      const pickedDocument = await pickDocument();
      if (!pickedDocument) {
        return null;
      }
      const name = pickedDocument.name ?? DEFAULT_NAME;
      const type = pickedDocument.type ?? DEFAULT_TYPE;
      const uri = await copyFileToCache(pickedDocument.uri, name);
      return {
        name,
        size: pickedDocument.size,
        formValue: { uri, name, type },
      };
    },
  };
}
