const ROUTES_BY_SUBJECT_TYPE = {
  concert: { name: 'ConcertDetail', idParam: 'concertId' },
  list: { name: 'ListView', idParam: 'listId' },
  log: { name: 'LogDetail', idParam: 'logId' },
  user: { name: 'UserProfile', idParam: 'userId' },
};

/** Returns the `[routeName, params]` of a notification or of a result of parseShareLink. */
export function getSubjectRoute({ subjectType, subjectId, slug }) {
  if (slug) {
    return ['ListLink', { slug }];
  }
  const { name, idParam } = ROUTES_BY_SUBJECT_TYPE[subjectType];
  return [name, { [idParam]: subjectId }];
}
