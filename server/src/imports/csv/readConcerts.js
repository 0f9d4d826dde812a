import { compact, findKey, uniq, uniqBy } from 'lodash-es';
import {
  MAX_NOTES_LENGTH,
  MAX_PERFORMER_COUNT,
} from '../../concerts/schemas.js';
import { groupInBatches, mapInBatches } from '../../lib/batches.js';
import { normalizeText } from '../../lib/text.js';
import { computeConcertKey } from '../history.js';

const STATUS_BY_SKIP_REASON = {
  upcoming_show: /upcoming/i,
  cancelled_show: /cancel/i,
  rescheduled_show: /rescheduled|postponed/i,
  missed_show: /^(missed|skipped|not attended|did(n['’]?t| not) (go|attend))$/i,
};
const ATTENDED_STATUS = /^(past|attended|went|seen|yes)$/i;
const FESTIVAL_NAME = /festival|fest\b/i;
const TOUR_NAME = /\btour\b/i;

function splitNames(row, text = '') {
  const { performerSeparator } = row.format;
  const splitsAtCommas =
    row.options.splitsAtCommas && !performerSeparator.test(text);
  return text.split(splitsAtCommas ? ',' : performerSeparator);
}

function readLineup(row) {
  const { headliner, performers } = row.values;
  const headliners = row.format.isEarmarkExport
    ? [headliner]
    : splitNames(row, headliner);
  const names = [...headliners, ...splitNames(row, performers)];
  return compact(names.map(name => row.limitName(name)));
}

function inferTypeFromName(row) {
  const { eventName = '' } = row.values;
  if (!FESTIVAL_NAME.test(eventName) || TOUR_NAME.test(eventName)) {
    return null;
  }
  row.addNotice('festival_inferred', eventName);
  return 'festival';
}

/** Returns null when the row implies no type. */
function readType(row) {
  const { type, date, endDate = date } = row.values;
  if (endDate !== date) {
    row.addNotice('end_date_ignored', endDate);
  }
  if (!type) {
    return endDate === date ? inferTypeFromName(row) : 'festival';
  }
  if (FESTIVAL_NAME.test(type)) {
    return 'festival';
  }
  return type.toLowerCase() === 'concert' ? 'concert' : 'other';
}

/** Returns the date of an attended concert, or skips the row. */
function readAttendedDate(row) {
  const { status = '', date: text } = row.values;
  const skipReason = findKey(STATUS_BY_SKIP_REASON, pattern =>
    pattern.test(status),
  );
  if (skipReason || !text) {
    return row.skipRow(skipReason ?? 'missing_date');
  }
  const date = row.readDate();
  if (date === null) {
    return row.skipRow('invalid_show_date', text);
  }
  return date > row.today ? row.skipRow('upcoming_show') : date;
}

/** Returns the concert fields of one row, or skips the row. */
function readPart(row) {
  const attendedOn = readAttendedDate(row);
  const venue = attendedOn && row.readVenue();
  if (!venue) {
    return null;
  }
  const lineup = readLineup(row);
  if (lineup.length === 0 && !row.values.eventName) {
    return row.skipRow('missing_performer');
  }
  const { status } = row.values;
  if (status && !ATTENDED_STATUS.test(status)) {
    row.addNotice('unknown_status', status);
  }
  return {
    row,
    attendedOn,
    venue,
    lineup,
    eventName: row.limitName(row.values.eventName),
    type: readType(row),
    experienceRating: row.readRating('rating'),
    venueRating: row.readRating('venueRating'),
  };
}

/** Returns the first value of `field`, and adds a notice to each row that has another. */
function mergeField(parts, field) {
  const [first, ...others] = parts.filter(part => part[field] !== null);
  for (const part of others.filter(other => other[field] !== first[field])) {
    part.row.addNotice('conflicting_value', String(part[field]));
  }
  return first?.[field] ?? null;
}

function mergeNotes(parts, extraPerformers) {
  const [{ row }] = parts;
  const paragraphs = uniq(compact(parts.map(part => part.row.values.notes)));
  if (extraPerformers.length > 0) {
    const names = extraPerformers.join(', ');
    row.addNotice('performers_in_notes', names);
    paragraphs.push(`Also saw: ${names}`);
  }
  return row.limitText(paragraphs.join('\n\n'), MAX_NOTES_LENGTH);
}

function mergeParts(parts) {
  const [{ row, attendedOn, venue }, ...laterParts] = parts;
  for (const part of laterParts) {
    part.row.addNotice('merged_row', part.lineup.join(', '));
  }
  const names = uniqBy(
    parts.flatMap(part => part.lineup),
    normalizeText,
  );
  const eventName = mergeField(parts, 'eventName');
  const isExportedWithoutHeadliner =
    row.format.isEarmarkExport && !row.values.headliner && eventName !== null;
  const headlinerText = isExportedWithoutHeadliner
    ? null
    : (names.shift() ?? null);
  const type = mergeField(parts, 'type') ?? 'concert';
  return {
    rowNumber: row.rowNumber,
    headlinerText,
    isHeadlinerMatchable: headlinerText !== null,
    performers: names.slice(0, MAX_PERFORMER_COUNT),
    eventName,
    // Only a festival can have no headliner.
    type: headlinerText === null ? 'festival' : type,
    attendedOn,
    venue,
    experienceRating: mergeField(parts, 'experienceRating'),
    venueRating: mergeField(parts, 'venueRating'),
    notes: mergeNotes(parts, names.slice(MAX_PERFORMER_COUNT)),
    visibility: row.readVisibility(),
  };
}

function getGroupKey(part) {
  return part.row.format.isEarmarkExport
    ? part.row.rowNumber
    : computeConcertKey(part);
}

/** Returns one concert for the rows of each date and venue. Their first performer is the headliner. */
export async function readConcerts(rows) {
  const parts = compact(await mapInBatches(rows, readPart));
  const groups = await groupInBatches(parts, getGroupKey);
  return { concerts: await mapInBatches([...groups.values()], mergeParts) };
}
