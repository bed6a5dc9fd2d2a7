import { useState } from 'react';

import { MAX_PORTFOLIO_PROJECTS } from '../constants/limits';
import { formatCount } from '../domain/format';
import { describeAddition, explainLimit } from '../domain/portfolios';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useEnqueueToast } from '../hooks/useEnqueueToast';
import { usePortfolios } from '../hooks/usePortfolios';
import { useServices } from '../hooks/useServices';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { AdditionProblem } from './portfolios/AdditionProblem';
import { PortfolioChoices } from './portfolios/PortfolioChoices';
import { PortfolioNameDialog } from './portfolios/PortfolioNameDialog';

const TITLE = 'Add to portfolio';

const renderAccessory = (portfolio, projectIds) => {
  if (projectIds.every(id => portfolio.projectIds.includes(id))) {
    return <Pill label="Added" tone="gain" />;
  }
  return portfolio.projectIds.length === MAX_PORTFOLIO_PROJECTS ? (
    <Pill label="Full" />
  ) : (
    <Icon name="plus-circle-outline" size={24} />
  );
};

/** Adds all of `projects`, or none, to a portfolio that the user picks or creates. */
export const AddToPortfolioDialog = ({ projects, onAdded, onClose }) => {
  const { createPortfolio, addProjects } = useServices().portfolios;
  const portfolios = usePortfolios();
  const enqueueToast = useEnqueueToast();
  const { runAction, errorMessage } = useAsyncAction();
  const [isNaming, setIsNaming] = useState(portfolios.length === 0);
  const [limitMessage, setLimitMessage] = useState(null);
  const projectIds = projects.map(project => project.id);
  const subtitle =
    projects.length === 1
      ? projects[0].name
      : formatCount(projects.length, 'project');

  const finishAddition = (portfolio, addedCount) => {
    enqueueToast(describeAddition(portfolio.name, addedCount));
    onClose();
    onAdded?.(portfolio);
  };

  const addToNewPortfolio = async name =>
    finishAddition(
      await createPortfolio({ name, projectIds }),
      projectIds.length,
    );

  const addToPortfolio = async portfolio => {
    const result = await addProjects(portfolio.id, projectIds);
    if (result.status === 'limitReached') {
      setLimitMessage(explainLimit(portfolio.name, result.remainingCount));
    } else {
      finishAddition(portfolio, result.addedCount);
    }
  };

  if (projects.length > MAX_PORTFOLIO_PROJECTS) {
    return (
      <Dialog title={TITLE} subtitle={subtitle} onClose={onClose}>
        <AdditionProblem
          limitMessage={`A portfolio holds up to ${MAX_PORTFOLIO_PROJECTS} projects. Select fewer and try again.`}
        />
      </Dialog>
    );
  }
  if (isNaming) {
    return (
      <PortfolioNameDialog
        title="Add to a new portfolio"
        subtitle={subtitle}
        submitLabel="Create and add"
        onSubmit={addToNewPortfolio}
        onClose={portfolios.length === 0 ? onClose : () => setIsNaming(false)}
      />
    );
  }
  return (
    <Dialog
      title={TITLE}
      subtitle={subtitle}
      onClose={onClose}
      actions={
        (limitMessage || errorMessage) && (
          <AdditionProblem
            limitMessage={limitMessage}
            errorMessage={errorMessage}
          />
        )
      }
    >
      <PortfolioChoices
        portfolios={portfolios}
        renderAccessory={portfolio => renderAccessory(portfolio, projectIds)}
        onSelect={portfolio => runAction(() => addToPortfolio(portfolio))}
        onCreate={() => setIsNaming(true)}
      />
    </Dialog>
  );
};
