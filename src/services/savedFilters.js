import { savedFilterSchema } from './userDataSchemas';

const validateFields = ({ name, preset, periodMonths, criteria = {} }) => ({
  ...savedFilterSchema.validateSync({ name, preset, periodMonths }),
  criteria,
});

export const createSavedFilters = editor => ({
  createFilter: async fields => editor.createRecord(validateFields(fields)),

  updateFilter: (id, changes) =>
    editor.updateRecord(id, filter =>
      validateFields({ ...filter, ...changes }),
    ),

  deleteFilter: editor.deleteRecord,
});
