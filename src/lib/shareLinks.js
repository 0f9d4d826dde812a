import { z } from 'zod';
import { POST_TYPES } from './postTypes';

const APP_LINK_PREFIX = 'earmark://s/';
/** Messaging apps may append a slash, a query or a fragment. */
const LINK_PATH_PATTERN =
  /^(list|log|concert|user)\/([\w-]{1,100})\/?(?:[?#].*)?$/;

function getSubjectTitle(subjectType, subject) {
  return subjectType === 'user'
    ? `${subject.displayName} (@${subject.handle})`
    : POST_TYPES[subjectType].getTitle(subject);
}

/** Returns the `message` and `url` for the system share sheet. */
export function buildShareLink(apiUrl, subjectType, subject) {
  const key = subjectType === 'list' ? subject.shareSlug : subject.id;
  return {
    message: `${getSubjectTitle(subjectType, subject)} on Earmark`,
    url: `${apiUrl}/s/${subjectType}/${key}`,
  };
}

/** Returns `{ slug }` for a list, `{ subjectType, subjectId }` for other subjects, or null when `url` is not a share link. */
export function parseShareLink(apiUrl, url) {
  const prefix = [APP_LINK_PREFIX, `${apiUrl}/s/`].find(candidate =>
    url.startsWith(candidate),
  );
  const match = prefix && LINK_PATH_PATTERN.exec(url.slice(prefix.length));
  if (!match) {
    return null;
  }
  const [, subjectType, key] = match;
  if (subjectType === 'list') {
    return { slug: key };
  }
  return z.guid().safeParse(key).success
    ? { subjectType, subjectId: key.toLowerCase() }
    : null;
}
