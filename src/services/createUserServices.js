import { createUserData } from '../stores/userDataStore';
import { createRecordEditor } from '../sync/recordEditor';
import { createSyncEngine } from '../sync/syncEngine';
import { createPortfolios } from './portfolios';
import { createReports } from './reports';
import { createSavedFilters } from './savedFilters';
import { createSession } from './session';

/** Creates the services that own the user database and keep it in sync. */
export const createUserServices = ({ adapters, database, ...shared }) => {
  const userData = createUserData(database);
  const sync = createSyncEngine({ ...shared, userData });
  const reports = createReports({ userData, adapters });
  const createEditor = collection =>
    createRecordEditor({
      collection,
      userData,
      serverClock: shared.serverClock,
      onEdit: sync.requestSync,
    });

  return {
    userData,
    sync,
    reports,
    portfolios: createPortfolios(createEditor('portfolios')),
    savedFilters: createSavedFilters(createEditor('filters')),
    session: createSession({ ...shared, userData, sync, reports }),
  };
};
