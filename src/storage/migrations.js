/**
 * Applies the migrations that the database lacks, each in one transaction.
 * A migration is a list of SQL statements; its version is its index plus 1.
 *
 * @returns {Promise<number>} The version before the call; 0 for a new file.
 */
export const applyMigrations = async (database, migrations) => {
  const [{ user_version: initialVersion }] = await database.execute(
    'PRAGMA user_version',
    [],
  );
  if (initialVersion > migrations.length) {
    throw new Error(
      `Database version ${initialVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = initialVersion; index < migrations.length; index += 1) {
    const statements = [
      ...migrations[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await database.executeBatch(statements.map(sql => ({ sql, params: [] })));
  }
  return initialVersion;
};
