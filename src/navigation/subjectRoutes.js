import { POST_TYPES } from '../lib/postTypes';

/** A log or a concert has its comments on its own screen. */
function getThreadRoute(postKey) {
  const [name, params] =
    postKey.type === 'list'
      ? ['Comments', { postKey }]
      : POST_TYPES[postKey.type].getRoute(postKey.id);
  return [name, { ...params, showsLatestComment: true }];
}

/** Returns the `[routeName, params]` of a notification or of a result of parseShareLink. */
export function getSubjectRoute({ type, subjectType, subjectId, slug }) {
  if (slug) {
    return ['ListLink', { slug }];
  }
  if (subjectType === 'user') {
    return ['UserProfile', { userId: subjectId }];
  }
  return type === 'comment'
    ? getThreadRoute({ type: subjectType, id: subjectId })
    : POST_TYPES[subjectType].getRoute(subjectId);
}
