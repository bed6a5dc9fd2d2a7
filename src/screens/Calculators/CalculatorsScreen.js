import { ScreenLayout } from '../../components/ScreenLayout';

export const CalculatorsScreen = () => <ScreenLayout title="Calculators" />;
