const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the axios config that uploads `file`, a picker's result, with the text `fields`. */
export function buildUploadRequest({ method, url, file, fields = {} }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    data.append(name, value);
  }
  data.append('file', file.formValue);
  return {
    method,
    url,
    data,
    // The platform replaces this header with one that has the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
