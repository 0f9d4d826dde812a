import { lockCatalog } from '../catalog/bulkQueries.js';
import { forceIndexScans } from '../db/forceIndexScans.js';
import { buildPage } from '../http/pagination.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { parseInput } from '../http/validation.js';
import { createExcerpt } from './notices.js';
import { listSampleRows, summarizePlan } from './plan/describePlan.js';
import { planImport } from './plan/planImport.js';
import { findImportPage, insertImport } from './queries.js';
import { readImportFile } from './readImportFile.js';
import { saveHistory } from './save/saveHistory.js';
import { importOptionsSchema } from './schemas.js';

function parseJsonField(field, text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createFieldProblem(
      'validation_failed',
      field,
      `${field} must be JSON, received ${createExcerpt(text)}`,
    );
  }
}

function readUploadedFile(file, optionsJson) {
  const input = parseJsonField('options', optionsJson);
  return readImportFile(
    file,
    parseInput(importOptionsSchema, input, 'options'),
  );
}

function createOptionsProblem({ missingFields, questions }) {
  const errors = [
    ...missingFields.map(field => ({
      field: 'mapping',
      message: `options.mapping must include ${field}`,
    })),
    ...questions.map(({ option, example, rowNumber }) => ({
      field: option,
      message: `options.${option} is required to read "${example}" in row ${rowNumber}`,
    })),
  ];
  const detail = errors.map(error => error.message).join('; ');
  return new Problem('options_required', detail, { errors });
}

export async function previewImport(db, user, file, optionsJson) {
  const { description, history, notices } = await readUploadedFile(
    file,
    optionsJson,
  );
  if (!history) {
    return {
      ...description,
      counts: null,
      sampleRows: [],
      catalogAdditions: [],
      notices: [],
    };
  }
  return db.runTransaction(async transaction => {
    await forceIndexScans(transaction);
    const plan = await planImport(transaction, user.id, history);
    const summary = await summarizePlan(transaction, plan, notices);
    return { ...description, ...summary, sampleRows: listSampleRows(plan) };
  });
}

/** Reads the file without a connection, then stores all of it in one transaction. */
export async function createImport(db, user, file, optionsJson) {
  const { description, history, notices } = await readUploadedFile(
    file,
    optionsJson,
  );
  if (!history) {
    throw createOptionsProblem(description);
  }
  return db.runQueuedTransaction(async transaction => {
    await forceIndexScans(transaction);
    // Imports run one at a time, so the second of two concurrent uploads finds the rows of the first.
    await lockCatalog(transaction);
    const plan = await planImport(transaction, user.id, history);
    const summary = await summarizePlan(transaction, plan, notices);
    const { visibility } = description.options;
    const rowIds = await saveHistory(transaction, plan.history, {
      user,
      visibility,
    });
    const storedImport = await insertImport(transaction, {
      userId: user.id,
      fileName: createExcerpt(file.originalname.replaceAll('\0', '')),
      format: description.format,
      counts: summary.counts,
      rowIds,
    });
    return { ...storedImport, notices: summary.notices };
  });
}

export async function listImports(db, user, cursor) {
  return buildPage(await findImportPage(db, user.id, cursor));
}
