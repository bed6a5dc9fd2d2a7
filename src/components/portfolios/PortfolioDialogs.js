import { useEnqueueToast } from '../../hooks/useEnqueueToast';
import { useServices } from '../../hooks/useServices';
import { ConfirmActionDialog } from '../ConfirmActionDialog';
import { PortfolioNameDialog } from './PortfolioNameDialog';

export const CreatePortfolioDialog = ({ onCreated, onClose }) => {
  const { createPortfolio } = useServices().portfolios;
  const handleSubmit = async name => {
    const portfolio = await createPortfolio({ name });
    onClose();
    onCreated(portfolio);
  };
  return (
    <PortfolioNameDialog
      title="New portfolio"
      submitLabel="Create"
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
};

export const RenamePortfolioDialog = ({ portfolio, onClose }) => {
  const { renamePortfolio } = useServices().portfolios;
  const enqueueToast = useEnqueueToast();
  const handleSubmit = async name => {
    await renamePortfolio(portfolio.id, name);
    enqueueToast('Portfolio renamed');
    onClose();
  };
  return (
    <PortfolioNameDialog
      title="Rename portfolio"
      initialName={portfolio.name}
      submitLabel="Save"
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
};

export const DeletePortfolioDialog = ({ portfolio, onClose }) => {
  const { deletePortfolio } = useServices().portfolios;
  const scope =
    portfolio.syncState === 'local' ? 'this device' : 'all your devices';
  return (
    <ConfirmActionDialog
      title="Delete this portfolio?"
      message={`“${portfolio.name}” will be deleted from ${scope}. This cannot be undone.`}
      confirmLabel="Delete"
      successMessage="Portfolio deleted"
      action={() => deletePortfolio(portfolio.id)}
      onClose={onClose}
    />
  );
};
