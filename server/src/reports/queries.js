import sql from 'sql-template-tag';

/** A repeated report keeps the `content` of the first. */
export function upsertReport(db, reporterId, report) {
  return db.execute(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, author_id, content, reason, details)
    VALUES (
      ${reporterId}, ${report.targetType}, ${report.targetId}, ${report.authorId},
      ${report.content}, ${report.reason}, nullif(${report.details}, '')
    )
    ON CONFLICT (target_id, target_type, reporter_id) DO UPDATE
    SET reason = excluded.reason,
        details = coalesce(excluded.details, reports.details)
  `);
}

export function findReports(db) {
  return db.getRows(sql`
    SELECT reports.id,
           reports.created_at,
           reporters.handle AS reporter,
           reports.reason,
           reports.details,
           reports.target_type,
           reports.target_id,
           authors.handle AS author,
           reports.content
    FROM reports
    JOIN users AS reporters ON reporters.id = reports.reporter_id
    LEFT JOIN users AS authors ON authors.id = reports.author_id
    ORDER BY reports.id
  `);
}

/** `reportId` is a command-line argument, so it is compared as text. */
export function findReportTarget(db, reportId) {
  return db.getRow(sql`
    SELECT target_type, target_id
    FROM reports
    WHERE id::text = ${reportId}
  `);
}

export function deleteTargetReports(db, { targetType, targetId }) {
  return db.execute(sql`
    DELETE FROM reports
    WHERE target_id = ${targetId}
      AND target_type = ${targetType}
  `);
}
