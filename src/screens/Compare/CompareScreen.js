import { greatest } from 'd3-array';
import { parseISO } from 'date-fns';
import { useEffect, useState } from 'react';

import { CreatePortfolioDialog } from '../../components/portfolios/PortfolioDialogs';
import { NoPortfolios } from '../../components/portfolios/PortfolioPrompt';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useComparisonView } from '../../hooks/useComparisonView';
import { usePortfolios } from '../../hooks/usePortfolios';
import { useRouteParam } from '../../hooks/useRouteParam';
import { PortfolioComparison } from './PortfolioComparison';
import { PortfolioPickerDialog } from './PortfolioPickerDialog';

/** Starts on the portfolio edited last, and stays on it when another one changes. */
const useSelectedPortfolio = () => {
  const portfolios = usePortfolios();
  const [selectedId, setSelectedId] = useState(null);
  const portfolio =
    portfolios.find(({ id }) => id === selectedId) ??
    greatest(portfolios, ({ updatedAt }) => parseISO(updatedAt));
  const shownId = portfolio?.id;

  useEffect(() => setSelectedId(shownId), [shownId]);
  useRouteParam('portfolioId', setSelectedId);

  return [portfolio, setSelectedId];
};

export const CompareScreen = () => {
  const [portfolio, setSelectedId] = useSelectedPortfolio();
  const view = useComparisonView(portfolio?.projectIds.length ?? 0);
  useRouteParam('periodMonths', view.setPeriodMonths);
  const [dialogName, setDialogName] = useState(null);

  const closeDialog = () => setDialogName(null);
  const selectPortfolio = ({ id }) => {
    setSelectedId(id);
    closeDialog();
  };

  return (
    <>
      {portfolio ? (
        <PortfolioComparison
          key={portfolio.id}
          portfolio={portfolio}
          view={view}
          onTitlePress={() => setDialogName('pick')}
        />
      ) : (
        <ScreenLayout
          title="Compare"
          subtitle="Your projects, side by side"
          isScrollable
        >
          <NoPortfolios onCreate={() => setDialogName('create')} />
        </ScreenLayout>
      )}
      {dialogName === 'pick' && (
        <PortfolioPickerDialog
          selectedId={portfolio?.id}
          onSelect={selectPortfolio}
          onCreate={() => setDialogName('create')}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'create' && (
        <CreatePortfolioDialog
          onCreated={selectPortfolio}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
