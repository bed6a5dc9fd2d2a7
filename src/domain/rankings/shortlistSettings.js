import { PERIOD_MONTHS_OPTIONS } from '../../constants/limits';
import { joinParts } from '../labels';
import { compactCriteria, listActiveFilters, omitCriteria } from './criteria';
import { buildDefaultSort, listShortlistRanks } from './figures';
import { getPreset } from './presets';

/** The shortlist's settings, `{preset, periodMonths, criteria, sort}`, for a preset alone. */
export const buildPresetSettings = preset => ({
  preset,
  periodMonths: PERIOD_MONTHS_OPTIONS[0],
  criteria: {},
  sort: buildDefaultSort(getPreset(preset).defaultRank),
});

/** Keeps the filters and the period. The rank belongs to the preset, so it is reset. */
export const changePreset = (settings, preset) =>
  preset === settings.preset
    ? settings
    : { ...settings, preset, sort: buildPresetSettings(preset).sort };

const getEffectivePeriod = ({ preset, periodMonths }) =>
  getPreset(preset).fixedPeriodMonths ?? periodMonths;

/** The fields of a saved filter, whose criteria also hold the rank and order. */
export const buildSavedFilterFields = settings => ({
  preset: settings.preset,
  periodMonths: getEffectivePeriod(settings),
  criteria: {
    ...settings.criteria,
    rank: settings.sort.key,
    order: settings.sort.order,
  },
});

export const buildShortlistParams = settings => {
  const { preset, periodMonths, criteria } = buildSavedFilterFields(settings);
  return { ...criteria, preset, period: periodMonths };
};

export const readSavedFilter = ({ preset, periodMonths, criteria }) => {
  const { rank, order } = criteria;
  const sort = listShortlistRanks(preset).includes(rank)
    ? { key: rank, order: order ?? buildDefaultSort(rank).order }
    : buildPresetSettings(preset).sort;
  return {
    preset,
    periodMonths,
    criteria: compactCriteria(omitCriteria(criteria, ['rank', 'order'])),
    sort,
  };
};

/** "Undervalued · Up to $1.80m · Freehold · 24 months". */
export const describeShortlistSettings = (settings, unit) =>
  joinParts([
    settings.preset && getPreset(settings.preset).label,
    ...listActiveFilters(settings.criteria, unit).map(({ label }) => label),
    `${getEffectivePeriod(settings)} months`,
  ]);
