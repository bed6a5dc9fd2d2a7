import { MAX_PORTFOLIO_PROJECTS } from '../constants/limits';
import { nameSchema, portfolioSchema } from './userDataSchemas';

const removeDuplicates = ids => [...new Set(ids)];

const planAddition = (currentIds, newIds) => {
  const projectIds = removeDuplicates([...currentIds, ...newIds]);
  if (projectIds.length > MAX_PORTFOLIO_PROJECTS) {
    return { status: 'limitReached', addedCount: 0 };
  }
  const addedCount = projectIds.length - currentIds.length;
  return addedCount > 0
    ? { status: 'added', addedCount, changes: { projectIds } }
    : { status: 'unchanged', addedCount };
};

export const createPortfolios = editor => ({
  createPortfolio: async ({ name, projectIds = [] }) =>
    editor.createRecord(
      portfolioSchema.validateSync({
        name,
        projectIds: removeDuplicates(projectIds),
      }),
    ),

  renamePortfolio: async (id, name) => {
    const validName = nameSchema.validateSync(name);
    return editor.updateRecord(id, portfolio =>
      portfolio.name === validName ? null : { name: validName },
    );
  },

  deletePortfolio: editor.deleteRecord,

  /**
   * Adds all of `projectIds`, or none if they do not fit.
   *
   * @returns {Promise<{status: 'added'|'unchanged'|'limitReached', addedCount: number, remainingCount: number}>}
   */
  addProjects: async (id, projectIds) => {
    let plan;
    const portfolio = await editor.updateRecord(id, current => {
      plan = planAddition(current.projectIds, projectIds);
      return plan.changes;
    });
    return {
      status: plan.status,
      addedCount: plan.addedCount,
      remainingCount: MAX_PORTFOLIO_PROJECTS - portfolio.projectIds.length,
    };
  },

  removeProject: (id, projectId) =>
    editor.updateRecord(id, ({ projectIds }) =>
      projectIds.includes(projectId)
        ? { projectIds: projectIds.filter(otherId => otherId !== projectId) }
        : null,
    ),
});
