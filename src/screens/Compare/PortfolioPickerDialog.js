import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { PortfolioChoices } from '../../components/portfolios/PortfolioChoices';
import { usePortfolios } from '../../hooks/usePortfolios';

export const PortfolioPickerDialog = ({
  selectedId,
  onSelect,
  onCreate,
  onClose,
}) => {
  const navigation = useNavigation();
  const portfolios = usePortfolios();

  const openList = () => {
    onClose();
    navigation.navigate('Portfolios');
  };

  return (
    <Dialog
      title="Choose a portfolio"
      onClose={onClose}
      actions={
        <ActionButton
          label="All portfolios"
          icon="folder-multiple-outline"
          variant="secondary"
          onPress={openList}
        />
      }
    >
      <PortfolioChoices
        portfolios={portfolios}
        renderAccessory={({ id }) =>
          id === selectedId && <Pill label="Showing" tone="info" />
        }
        onSelect={onSelect}
        onCreate={onCreate}
      />
    </Dialog>
  );
};
