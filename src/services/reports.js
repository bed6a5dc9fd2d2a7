import { v4 as createUuid } from 'uuid';

import {
  deleteReportRow,
  insertReport,
  listReports,
  writePreparedBy,
} from '../storage/reportRows';
import { createTaskQueue } from '../storage/taskQueue';
import { preparedBySchema } from './userDataSchemas';

/** PDF files with their records, and "Prepared by" details. They never leave the device. */
export const createReports = ({
  userData,
  adapters: { clock, files, pdf },
}) => {
  // Deleting an account waits here for a report that is being generated.
  const enqueueTask = createTaskQueue();

  const generateReport = async ({ ownerId, kind, title, html }) => {
    const id = createUuid();
    const fileName = `${id}.pdf`;
    const { sizeBytes } = await pdf.createPdf({ html, fileName });
    const createdAt = new Date(clock.getTime()).toISOString();
    const report = { id, kind, title, fileName, createdAt, sizeBytes };
    try {
      await userData.runWrite(database =>
        insertReport(database, ownerId, report),
      );
    } catch (error) {
      await files.removeFile(fileName);
      throw error;
    }
    return report;
  };

  return {
    /** Prints `html` and lists the PDF under the current owner; a failure leaves nothing. */
    createReport: ({ kind, title, html }) => {
      const ownerId = userData.getOwnerId();
      return enqueueTask(() => generateReport({ ownerId, kind, title, html }));
    },

    deleteReport: async id => {
      const { reports } = userData.store.getState();
      const report = reports.find(candidate => candidate.id === id);
      if (report) {
        await files.removeFile(report.fileName);
        await userData.runWrite(database => deleteReportRow(database, id));
      }
    },

    /** Removes every file of `ownerId` that can be removed. */
    removeOwnerFiles: ownerId =>
      enqueueTask(async () => {
        const reports = await userData.runRead(database =>
          listReports(database, ownerId),
        );
        await Promise.allSettled(
          reports.map(report => files.removeFile(report.fileName)),
        );
      }),

    /** Stores the details; when all are empty, `preparedBy` becomes null. */
    savePreparedBy: async input => {
      const ownerId = userData.getOwnerId();
      const details = preparedBySchema.validateSync(input, {
        stripUnknown: true,
      });
      const hasText = Object.values(details).some(Boolean);
      await userData.runWrite(database =>
        writePreparedBy(database, ownerId, hasText ? details : null),
      );
    },
  };
};
