import { useDataset } from '../hooks/useDataset';
import { Pill } from './Pill';

/** Labels the screen while the server holds the fictional sample data. */
export const SampleDataPill = () => {
  const dataset = useDataset();
  return dataset.data?.isSample ? (
    <Pill label="Sample data" tone="notice" />
  ) : null;
};
