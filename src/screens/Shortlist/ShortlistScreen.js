import { useCallback, useState } from 'react';

import { RankingLayout } from '../../components/rankings/RankingLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { listShortlistRanks } from '../../domain/rankings/figures';
import { getPreset } from '../../domain/rankings/presets';
import { describeRowCount } from '../../domain/rankings/rowText';
import {
  buildPresetSettings,
  buildShortlistParams,
  changePreset,
} from '../../domain/rankings/shortlistSettings';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { useRankingReportDialog } from '../../hooks/useRankingReportDialog';
import { useRankingView } from '../../hooks/useRankingView';
import { useRouteParam } from '../../hooks/useRouteParam';
import { SavedFilters, SavedFiltersDialog } from './SavedFilters';
import { ShortlistControls } from './ShortlistControls';

const NoProjects = ({ criteria, onCriteriaChange }) => {
  const hasFilters = Object.keys(criteria).length > 0;
  return (
    <StatusMessage
      icon="filter-remove-outline"
      title="No projects match"
      message={hasFilters ? 'Try fewer or wider filters.' : 'Try another list.'}
      action={
        hasFilters && {
          label: 'Clear filters',
          onPress: () => onCriteriaChange({}),
        }
      }
    />
  );
};

export const ShortlistScreen = ({ route }) => {
  const [settings, setSettings] = useState(() =>
    buildPresetSettings(route.params?.preset ?? 'hotSellers'),
  );
  const [dialog, setDialog] = useState(null);
  const { preset, criteria, sort } = settings;
  const updateSettings = changes => setSettings({ ...settings, ...changes });
  const setSort = nextSort => updateSettings({ sort: nextSort });
  const setCriteria = nextCriteria =>
    updateSettings({ criteria: nextCriteria });

  const showPreset = useCallback(
    nextPreset => setSettings(buildPresetSettings(nextPreset)),
    [],
  );
  const arrivalCount = useRouteParam('preset', showPreset);

  const query = useMarketQuery({
    path: '/shortlist',
    params: buildShortlistParams(settings),
    keepsPreviousData: true,
  });
  const ranking = query.data;
  // The previous rows keep their own preset's columns until the new ones arrive.
  const [shownPreset, setShownPreset] = useState(preset);
  if (shownPreset !== preset && !query.isPreviousData) {
    setShownPreset(preset);
  }
  const view = useRankingView({
    ranking,
    preset: shownPreset,
    sort,
    onSortChange: setSort,
  });
  const { pdfAction, reportDialog } = useRankingReportDialog({
    kind: 'shortlist',
    query,
    view,
    preset,
    criteria,
  });

  const savedFilterProps = {
    settings,
    onApply: setSettings,
    onDialogChange: setDialog,
  };

  return (
    <>
      <RankingLayout
        key={arrivalCount}
        title="Shortlist"
        subtitle={getPreset(preset).label}
        heading={ranking ? describeRowCount(ranking) : 'Projects'}
        actions={[pdfAction]}
        query={query}
        view={view}
        ranks={listShortlistRanks(preset)}
        criteria={criteria}
        onCriteriaChange={setCriteria}
        hasMarketFilters
        controls={
          <ShortlistControls
            settings={settings}
            onPresetChange={value => setSettings(changePreset(settings, value))}
            onPeriodChange={periodMonths => updateSettings({ periodMonths })}
            savedFilters={<SavedFilters {...savedFilterProps} />}
          />
        }
        emptyContent={
          <NoProjects criteria={criteria} onCriteriaChange={setCriteria} />
        }
      />
      {dialog && <SavedFiltersDialog dialog={dialog} {...savedFilterProps} />}
      {reportDialog}
    </>
  );
};
