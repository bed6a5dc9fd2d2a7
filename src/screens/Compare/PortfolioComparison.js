import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  DeletePortfolioDialog,
  RenamePortfolioDialog,
} from '../../components/portfolios/PortfolioDialogs';
import { PortfolioPrompt } from '../../components/portfolios/PortfolioPrompt';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollColumn } from '../../components/ScrollColumn';
import { isRowReady } from '../../domain/compare/rows';
import { joinParts } from '../../domain/labels';
import { describeProjectCount, SYNC_STATES } from '../../domain/portfolios';
import { useComparison } from '../../hooks/useComparison';
import { useReportDialog } from '../../hooks/useReportDialog';
import { AddProjectsDialog } from './AddProjectsDialog';
import { ComparisonBanner } from './ComparisonBanner';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonCharts } from './ComparisonCharts';
import { OfflineSaveDialog } from './OfflineSaveDialog';

const DIALOGS = {
  add: AddProjectsDialog,
  save: OfflineSaveDialog,
  rename: RenamePortfolioDialog,
  delete: DeletePortfolioDialog,
};

const isPrintable = ({ rows, isUpdating }) =>
  !isUpdating &&
  rows.some(isRowReady) &&
  rows.every(row => row.status !== 'loading');

/** The Compare screen for one portfolio. */
export const PortfolioComparison = ({ portfolio, view, onTitlePress }) => {
  const navigation = useNavigation();
  const comparison = useComparison(portfolio.projectIds, view.periodMonths);
  const [dialogName, setDialogName] = useState(null);
  const isEmpty = portfolio.projectIds.length === 0;
  const OpenDialog = DIALOGS[dialogName];
  const { pdfAction, reportDialog } = useReportDialog({
    content: isPrintable(comparison) && {
      kind: 'compare',
      name: portfolio.name,
      rows: comparison.rows,
      measureKeys: view.measureKeys,
    },
    queries: [comparison],
  });

  const addAction = {
    label: 'Add project',
    icon: 'plus',
    onPress: () => setDialogName('add'),
  };
  const menuActions = [
    {
      label: 'Save for offline',
      icon: 'cloud-download-outline',
      isDisabled: isEmpty,
      onPress: () => setDialogName('save'),
    },
    {
      label: 'All portfolios',
      icon: 'folder-multiple-outline',
      onPress: () => navigation.navigate('Portfolios'),
    },
    {
      label: 'Rename portfolio',
      icon: 'pencil-outline',
      onPress: () => setDialogName('rename'),
    },
    {
      label: 'Delete portfolio',
      icon: 'trash-can-outline',
      tone: 'loss',
      onPress: () => setDialogName('delete'),
    },
  ].map(action => ({ ...action, isInMenu: true }));

  const charts = (
    <ComparisonCharts
      portfolio={portfolio}
      rows={comparison.rows}
      measureKeys={view.measureKeys}
    />
  );

  // The dialogs are outside the layout, whose body remounts when `isScrollable` changes.
  return (
    <>
      <ScreenLayout
        title={portfolio.name}
        subtitle={joinParts([
          describeProjectCount(portfolio),
          SYNC_STATES[portfolio.syncState].label,
        ])}
        actions={isEmpty ? menuActions : [addAction, pdfAction, ...menuActions]}
        onTitlePress={onTitlePress}
        isScrollable={!view.hasFixedToolbar}
      >
        {isEmpty ? (
          <PortfolioPrompt
            title="Add projects to compare"
            message="Search for them here, or add them from a project’s page, a scan or a shortlist."
            action={addAction}
          />
        ) : (
          <>
            <ComparisonBanner comparison={comparison} />
            <ComparisonCard
              portfolio={portfolio}
              comparison={comparison}
              view={view}
            />
            {view.hasCharts &&
              (view.hasFixedToolbar ? (
                <ScrollColumn>{charts}</ScrollColumn>
              ) : (
                charts
              ))}
          </>
        )}
      </ScreenLayout>
      {OpenDialog && (
        <OpenDialog portfolio={portfolio} onClose={() => setDialogName(null)} />
      )}
      {reportDialog}
    </>
  );
};
