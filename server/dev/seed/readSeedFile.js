import { readFile } from 'node:fs/promises';

export async function readSeedFile(fileName) {
  return JSON.parse(await readFile(new URL(fileName, import.meta.url), 'utf8'));
}
