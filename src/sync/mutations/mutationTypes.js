import { defineRowMutations } from './defineRowMutations';
import { entryMutations, listMutations } from './listMutations';
import { logMutations } from './logMutations';

/**
 * One change that the user made. Mutations are stored, so these fields and the
 * keys of MUTATION_TYPES are part of the storage format.
 *
 * @typedef {object} Mutation
 * @property {string} id
 * @property {string} type A key of MUTATION_TYPES.
 * @property {string} rowId The row that changes.
 * @property {string} subjectId What is created, updated or deleted: `rowId`, or the id of a part of that row.
 * @property {string[]} dependencyIds Subjects that must exist on the server first.
 * @property {object} [values] The fields to send.
 * @property {object} [row] The subject as the user saved it.
 * @property {string} updatedAt
 * @property {string} [baseUpdatedAt] The `updatedAt` of the log that `logs/setOnRepeat` changes.
 * @property {{ code: string } | null} failure Set when the server refused the mutation.
 */

/**
 * @typedef {object} MutationType
 * @property {string} entity A key of `entities`.
 * @property {'create' | 'update' | 'replace' | 'delete'} operation What happens to the subject.
 *   A `replace` sets all of it, which makes its earlier mutations redundant.
 * @property {(row: object | undefined, mutation: Mutation) => object | null} applyToRow Returns the row to show.
 * @property {(mutation: Mutation) => import('axios').AxiosRequestConfig} buildRequest
 * @property {(mutation: Mutation, subject: object) => import('axios').AxiosRequestConfig | null} [buildConflictRequest]
 *   Returns a second request when `subject`, the response to the first, shows that it must be repeated.
 * @property {(row: object | undefined, mutation: Mutation, subject: object | null) => object | null} [applyResponse]
 *   Returns the confirmed row when the response is only a part of it.
 */

const itemMutations = defineRowMutations('items', '/catalog');
const venueMutations = defineRowMutations('venues', '/venues');
const concertMutations = defineRowMutations('concerts', '/concerts');
const bookmarkMutations = defineRowMutations('bookmarks', '/bookmarks');

export const MUTATION_TYPES = {
  'items/create': itemMutations.create,
  'logs/create': logMutations.create,
  'logs/update': logMutations.update,
  'logs/setOnRepeat': logMutations.setOnRepeat,
  'logs/delete': logMutations.delete,
  'venues/create': venueMutations.create,
  'concerts/create': concertMutations.create,
  'concerts/update': concertMutations.update,
  'concerts/delete': concertMutations.delete,
  'lists/create': listMutations.create,
  'lists/update': listMutations.update,
  'lists/reorder': listMutations.reorder,
  'lists/delete': listMutations.delete,
  'listEntries/create': entryMutations.create,
  'listEntries/update': entryMutations.update,
  'listEntries/delete': entryMutations.delete,
  'bookmarks/create': bookmarkMutations.create,
  'bookmarks/delete': bookmarkMutations.delete,
};

/** @returns {MutationType} */
export function getMutationType(mutation) {
  return MUTATION_TYPES[mutation.type];
}

export function isCreation(mutation) {
  return getMutationType(mutation).operation === 'create';
}

export function isReplacement(mutation) {
  return getMutationType(mutation).operation === 'replace';
}

export function isDeletion(mutation) {
  return getMutationType(mutation).operation === 'delete';
}
