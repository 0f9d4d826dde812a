import { z } from 'zod';
import { readJson, tryWriteJson } from './json';
import { getUserKeys } from './keys';

const MAX_DRAFT_COUNT = 10;

const draftsSchema = z.array(
  z.object({ id: z.string(), values: z.object({}) }),
);

/** Returns access to the unsaved form values that the user has under `draftId`. */
export function createDraftStorage(storage, userId, draftId) {
  const key = getUserKeys(userId).drafts;
  const readDrafts = () => readJson(storage, key, draftsSchema) ?? [];

  function replaceDraft(replacements) {
    const otherDrafts = readDrafts().filter(({ id }) => id !== draftId);
    tryWriteJson(
      storage,
      key,
      [...replacements, ...otherDrafts].slice(0, MAX_DRAFT_COUNT),
    );
  }

  return {
    readValues: () => readDrafts().find(({ id }) => id === draftId)?.values,
    writeValues: values => replaceDraft([{ id: draftId, values }]),
    removeValues: () => replaceDraft([]),
  };
}
