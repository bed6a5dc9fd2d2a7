export const listReports = (database, ownerId) =>
  database.execute(
    `SELECT id, kind, title, file_name AS fileName, created_at AS createdAt,
            size_bytes AS sizeBytes
     FROM reports WHERE owner_id = ? ORDER BY created_at DESC, rowid DESC`,
    [ownerId],
  );

export const insertReport = (database, ownerId, report) =>
  database.execute(
    `INSERT INTO reports (id, owner_id, kind, title, file_name, created_at, size_bytes)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      report.id,
      ownerId,
      report.kind,
      report.title,
      report.fileName,
      report.createdAt,
      report.sizeBytes,
    ],
  );

export const deleteReportRow = (database, id) =>
  database.execute('DELETE FROM reports WHERE id = ?', [id]);

export const readPreparedBy = async (database, ownerId) => {
  const [row] = await database.execute(
    'SELECT details FROM prepared_by WHERE owner_id = ?',
    [ownerId],
  );
  return row ? JSON.parse(row.details) : null;
};

/** Stores `details`, or removes them when null. */
export const writePreparedBy = (database, ownerId, details) =>
  details
    ? database.execute(
        'INSERT OR REPLACE INTO prepared_by (owner_id, details) VALUES (?, ?)',
        [ownerId, JSON.stringify(details)],
      )
    : database.execute('DELETE FROM prepared_by WHERE owner_id = ?', [ownerId]);
