import sql from 'sql-template-tag';

const LIKED_POST_DAYS = 30;

/** Gives each card the time of its row instead of the time of seeding. */
export function backdateActivities(db) {
  return db.execute(sql`
    UPDATE activities
    SET posted_at = coalesce(
      (SELECT created_at FROM logs WHERE id = activities.id),
      (SELECT created_at FROM concerts WHERE id = activities.id),
      (SELECT max(updated_at) FROM list_entries WHERE list_id = activities.id)
    )
  `);
}

/** Returns the lists, concerts and reviews that are not private, newest first. */
export function findPosts(db) {
  return db.getRows(sql`
    SELECT activities.id,
           activities.type,
           activities.posted_at,
           activities.posted_at > now() - make_interval(days => ${LIKED_POST_DAYS}) AS is_recent,
           users.handle AS owner,
           coalesce(lists.title, catalog_items.title) AS title
    FROM activities
    JOIN users ON users.id = activities.user_id
    LEFT JOIN logs ON logs.id = activities.id
    LEFT JOIN concerts ON concerts.id = activities.id
    LEFT JOIN lists ON lists.id = activities.id
    LEFT JOIN catalog_items ON catalog_items.id = coalesce(logs.item_id, concerts.headliner_item_id)
    WHERE activities.visibility <> 'private'
      AND (activities.type <> 'log' OR logs.review IS NOT NULL)
    ORDER BY activities.posted_at DESC
  `);
}

/** Sets `timestamp` on the rows that still have the time of the seeding transaction. */
export function backdateInteractions(db, timestamp) {
  const assignment = sql`SET created_at = ${timestamp} WHERE created_at = now()`;
  return db.execute(sql`
    WITH updated_follows AS (UPDATE follows ${assignment}),
         updated_shares AS (UPDATE list_shares ${assignment}),
         updated_likes AS (UPDATE likes ${assignment}),
         updated_comments AS (UPDATE comments ${assignment})
    UPDATE notifications ${assignment}
  `);
}

export function markOldNotificationsRead(db) {
  return db.execute(sql`
    UPDATE notifications
    SET is_read = true
    WHERE created_at < now() - interval '12 hours'
  `);
}
