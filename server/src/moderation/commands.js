import { inspect } from 'node:util';
import { uniqBy } from 'lodash-es';
import { deleteAccount } from '../account/deleteAccount.js';
import { recordBookmarkSourceChange } from '../bookmarks/service.js';
import { findTargetContent } from '../reports/findTargetContent.js';
import {
  deleteTargetReports,
  findReports,
  findReportTarget,
} from '../reports/queries.js';
import {
  deleteSuspension,
  findEmbeddingRows,
  findUserId,
  insertSuspension,
} from './queries.js';
import { removeContent } from './removeContent.js';

async function requireReportTarget(db, reportId) {
  const target = await findReportTarget(db, reportId);
  if (!target) {
    throw new Error(
      `REPORT must be the id of an open report, received ${reportId}`,
    );
  }
  return target;
}

async function requireUserId(db, account) {
  const userId = await findUserId(db, account.replace(/^@/, '').toLowerCase());
  if (!userId) {
    throw new Error(
      `ACCOUNT must be the handle or e-mail address of an account, received ${account}`,
    );
  }
  return userId;
}

/** Adds the `currentContent` of a target that has changed, and the number of users that a redaction affects. */
async function describeReport(db, report) {
  const description = { ...report };
  const { content = '(deleted)' } = (await findTargetContent(db, report)) ?? {};
  if (content !== report.content) {
    description.currentContent = content;
  }
  if (['item', 'venue'].includes(report.targetType)) {
    const rows = await findEmbeddingRows(db, report.targetId);
    description.referencingUserCount = uniqBy(rows, 'userId').length;
  }
  return description;
}

async function listReports(db) {
  const lines = [];
  const reports = await findReports(db);
  for (const report of reports) {
    // inspect escapes the control characters in user text, which a terminal would execute.
    lines.push(
      inspect(await describeReport(db, report), { maxStringLength: null }),
    );
  }
  return [...lines, `Open reports: ${reports.length}`].join('\n');
}

async function dismissReport(db, reportId) {
  const target = await requireReportTarget(db, reportId);
  return `Closed reports: ${await deleteTargetReports(db, target)}`;
}

async function removeReportedContent(db, reportId) {
  const target = await requireReportTarget(db, reportId);
  await removeContent(db, target);
  await deleteTargetReports(db, target);
  return `Removed ${target.targetType} ${target.targetId}`;
}

async function suspendAccount(db, account) {
  const userId = await requireUserId(db, account);
  await insertSuspension(db, userId);
  await recordBookmarkSourceChange(db, userId);
  return `Suspended ${account}`;
}

async function restoreAccount(db, account) {
  const userId = await requireUserId(db, account);
  await deleteSuspension(db, userId);
  await recordBookmarkSourceChange(db, userId);
  return `Restored ${account}`;
}

async function deleteNamedAccount(db, account) {
  await deleteAccount(db, await requireUserId(db, account));
  return `Deleted ${account}`;
}

/** Each `execute(db, ...arguments)` runs in a transaction and returns the text to print. */
export const moderationCommands = new Map([
  ['list', { argumentCount: 0, execute: listReports }],
  ['dismiss', { argumentCount: 1, execute: dismissReport }],
  ['remove', { argumentCount: 1, execute: removeReportedContent }],
  ['suspend', { argumentCount: 1, execute: suspendAccount }],
  ['restore', { argumentCount: 1, execute: restoreAccount }],
  ['delete-account', { argumentCount: 1, execute: deleteNamedAccount }],
]);
