import sql from 'sql-template-tag';

/** A UserSummary, for a statement that joins `users`. */
export const userSummaryJson = sql`
  json_build_object(
    'id', users.id,
    'handle', users.handle,
    'displayName', users.display_name,
    'avatarUrl', users.avatar_url
  )
`;
