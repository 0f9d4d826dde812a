import { compact } from 'lodash-es';
import { MAX_YEAR, MIN_YEAR } from '../../catalog/schemas.js';
import { MAX_NAME_LENGTH, visibilitySchema } from '../../http/schemas.js';
import { collapseWhitespace, truncateText } from '../../lib/text.js';
import { computeRowItemKey } from '../keys.js';
import { createNotice } from '../notices.js';
import { parseDate } from './dates.js';
import { convertRating, parseRating } from './ratings.js';

/** Converts the values of one row, and adds a notice for each value that it drops or changes. */
export class RowReader {
  constructor({ rowNumber, values }, { format, options, today, notices }) {
    this.rowNumber = rowNumber;
    this.values = values;
    this.format = format;
    this.options = options;
    this.today = today;
    this.notices = notices;
  }

  addNotice(reason, value) {
    this.notices.push(createNotice(this.rowNumber, reason, value));
  }

  /** Adds a notice and returns null as the replacement of `value`. */
  discardValue(reason, value) {
    this.addNotice(reason, value);
    return null;
  }

  /** Adds a notice that quotes `value` or the whole row, and returns null as the result of the row. */
  skipRow(reason, value = Object.values(this.values).join(', ')) {
    return this.discardValue(reason, value);
  }

  limitText(text, maxLength) {
    if (!text) {
      return null;
    }
    const limitedText = truncateText(text, maxLength);
    if (limitedText !== text) {
      this.addNotice('text_shortened', text);
    }
    return limitedText.trimEnd();
  }

  limitName(text = '') {
    return this.limitText(collapseWhitespace(text), MAX_NAME_LENGTH);
  }

  readDate() {
    return parseDate(this.values.date ?? '', this.options.dateOrder);
  }

  readRating(field) {
    const text = this.values[field];
    const parsed = text && parseRating(text);
    if (!text || (parsed?.value === 0 && this.format.isZeroUnrated)) {
      return null;
    }
    const result =
      parsed &&
      convertRating(parsed.value, parsed.scale ?? this.options.ratingScale);
    if (!result) {
      return this.discardValue('invalid_rating', text);
    }
    if (result.isRounded) {
      this.addNotice('ratings_rounded', text);
    }
    return result.rating;
  }

  readYear() {
    const text = this.values.year;
    if (!text) {
      return null;
    }
    const year = Number(text.match(/\b\d{4}\b/)?.[0]);
    return year >= MIN_YEAR && year <= MAX_YEAR
      ? year
      : this.discardValue('invalid_year', text);
  }

  /** Returns undefined for a format without visibility, and `private` for an invalid value. */
  readVisibility() {
    if (!this.format.isEarmarkExport) {
      return undefined;
    }
    const text = this.values.visibility ?? '';
    const result = visibilitySchema.safeParse(text.toLowerCase());
    if (!result.success) {
      this.addNotice('invalid_visibility', text);
    }
    return result.data ?? 'private';
  }

  /** Returns the item of the row, or skips the row. */
  readItem(kind) {
    const { title, artistPrefix, artist, album } = this.values;
    if (!title) {
      return this.skipRow('missing_title');
    }
    const item = {
      kind,
      title: this.limitName(title),
      artistName: this.limitName(compact([artistPrefix, artist]).join(' ')),
      albumTitle: this.limitName(album),
      year: this.readYear(),
    };
    item.key = computeRowItemKey(item, this.rowNumber);
    return item;
  }

  /** Returns the venue of the row, or skips the row. */
  readVenue() {
    const { venue, city: location = '' } = this.values;
    if (!venue) {
      return this.skipRow('missing_venue');
    }
    const city = this.format.hasRegionAfterCity
      ? location.split(',')[0]
      : location;
    if (city !== location) {
      this.addNotice('cities_shortened', location);
    }
    return {
      name: this.limitName(venue),
      city:
        this.limitName(city) ??
        this.options.defaultCity ??
        this.limitName(location),
    };
  }
}
