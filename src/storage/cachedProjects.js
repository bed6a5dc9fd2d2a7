import { MAX_RECENT_PROJECTS } from '../constants/limits';

// Fuzzy matching costs about 0.2 ms per project on a device.
const MAX_SEARCH_CANDIDATES = 200;

const parseProjects = rows => rows.map(row => JSON.parse(row.payload));

/** Queries over the projects whose pages are in the cache. */
export const createCachedProjects = ({ runExclusive }) => ({
  writeVisit: project =>
    runExclusive(({ database }) =>
      database.executeBatch([
        {
          sql: 'INSERT OR REPLACE INTO visits (project_id, payload) VALUES (?, ?)',
          params: [String(project.id), JSON.stringify(project)],
        },
        {
          sql: `DELETE FROM visits WHERE visit_order NOT IN
                (SELECT visit_order FROM visits ORDER BY visit_order DESC LIMIT ?)`,
          params: [MAX_RECENT_PROJECTS],
        },
      ]),
    ),

  listVisitedProjects: () =>
    runExclusive(
      ({ database }) =>
        database
          .execute('SELECT payload FROM visits ORDER BY visit_order DESC', [])
          .then(parseProjects),
      [],
    ),

  /** Lists the projects that contain `text`, then the most recently used. */
  listSearchCandidates: text =>
    runExclusive(
      ({ database }) =>
        database
          .execute(
            `SELECT payload FROM entries JOIN payloads USING (key)
             WHERE is_project = 1
             ORDER BY instr(lower(payload), lower(?)) > 0 DESC, use_order DESC
             LIMIT ?`,
            [text, MAX_SEARCH_CANDIDATES],
          )
          .then(parseProjects),
      [],
    ),
});
