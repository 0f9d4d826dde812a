import { v4 as generateUuid } from 'uuid';
import {
  createBookmark,
  deleteBookmark,
  selectItemBookmark,
} from '../../../src/store/bookmarks';
import {
  createConcert,
  deleteConcert,
  selectConcerts,
  updateConcert,
} from '../../../src/store/concerts';
import {
  createLog,
  deleteLog,
  selectLogs,
  setLogOnRepeat,
  updateLog,
} from '../../../src/store/logs';
import { buildConcertValues } from '../../support/concertFixtures';
import { buildLogValues } from '../../support/fixtures';
import { ABSENT } from './createOracle';
import {
  getBookmarkKey,
  getConcertValue,
  getFieldKey,
  getLogValue,
} from './modelKeys';

function recordOnRepeat(context, { id, onRepeat }, options) {
  context.recordWrite(getFieldKey(id, 'onRepeat'), onRepeat, {
    ...options,
    requiredKeys: [id],
  });
}

/** Edits `log`, or creates one when it is undefined. */
async function saveLog(context, log) {
  const { text, valueIndex, visibility } = context;
  const id = log?.id ?? generateUuid();
  const item = log?.item ?? (await context.findOrCreateItem('album'));
  const rating = valueIndex + 1;
  const onRepeat = context.pickValue([true, false]);
  const values = buildLogValues({ rating, review: text, onRepeat, visibility });
  await context.dispatch(
    log ? updateLog(log, values) : createLog({ id, item, values }),
  );
  context.recordWrite(id, getLogValue({ ...values, item }));
  recordOnRepeat(context, { id, onRepeat });
  context.recordVisibility({ id, visibility }, log);
  // A new log clears the bookmark of its item. So does an edit that recreates a log.
  context.recordWrite(getBookmarkKey(item), ABSENT, {
    isOptional: log !== undefined,
    requiredKeys: [id],
  });
}

async function toggleOnRepeat(context, log) {
  const onRepeat = !log.onRepeat;
  await context.dispatch(setLogOnRepeat(log.id, onRepeat));
  // The log keeps its timestamp, so a write that the other phone syncs afterwards can win.
  recordOnRepeat(
    context,
    { id: log.id, onRepeat },
    { keepsOtherPhoneWrites: !context.isOtherPhoneSynced },
  );
}

/** Edits `concert`, or creates one when it is undefined. */
async function saveConcert(context, concert) {
  const { text, visibility } = context;
  const id = concert?.id ?? generateUuid();
  const values = buildConcertValues({
    headliner: await context.findOrCreateItem('artist'),
    venue: await context.findOrCreateVenue(),
    notes: text,
    visibility,
  });
  await context.dispatch(
    concert ? updateConcert(concert, values) : createConcert({ id, values }),
  );
  context.recordWrite(id, getConcertValue(values));
  context.recordVisibility({ id, visibility }, concert);
}

function defineDeletion(selectTargets, deletePost) {
  return {
    selectTargets,
    async runCommand(context, post) {
      await context.dispatch(deletePost(post));
      context.recordWrite(post.id, ABSENT);
    },
  };
}

async function toggleBookmark(context) {
  const item = await context.findOrCreateItem('album');
  const bookmark = context.select(selectItemBookmark, item.id);
  await context.dispatch(
    bookmark ? deleteBookmark(bookmark) : createBookmark({ item }),
  );
  context.recordWrite(getBookmarkKey(item), bookmark ? ABSENT : true, {
    copyId: (bookmark ?? context.select(selectItemBookmark, item.id)).id,
  });
}

/** A command with `selectTargets` runs on one of those rows, and is skipped when there is none. */
export const postCommands = {
  createItem: { runCommand: context => context.findOrCreateItem('song') },
  createVenue: { runCommand: context => context.findOrCreateVenue() },
  createLog: { runCommand: saveLog },
  updateLog: { runCommand: saveLog, selectTargets: selectLogs },
  toggleOnRepeat: { runCommand: toggleOnRepeat, selectTargets: selectLogs },
  deleteLog: defineDeletion(selectLogs, deleteLog),
  createConcert: { runCommand: saveConcert },
  updateConcert: { runCommand: saveConcert, selectTargets: selectConcerts },
  deleteConcert: defineDeletion(selectConcerts, deleteConcert),
  toggleBookmark: { runCommand: toggleBookmark },
};
