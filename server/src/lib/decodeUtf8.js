/** Yields the text of `byteChunks` without its BOM. Throws when the bytes are not UTF-8 text. */
export async function* decodeUtf8(byteChunks) {
  const encodingMessage = 'the file is not UTF-8 text; save it as UTF-8';
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(chunk, errorMessage) {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch (cause) {
      throw new Error(errorMessage, { cause });
    }
  }

  for await (const chunk of byteChunks) {
    const text = decodeChunk(chunk, encodingMessage);
    // ASCII text in UTF-16 without a BOM is valid UTF-8 with NUL characters.
    if (text.includes('\0')) {
      throw new Error(encodingMessage);
    }
    yield text;
  }
  decodeChunk(undefined, 'the file is truncated inside a UTF-8 character');
}
