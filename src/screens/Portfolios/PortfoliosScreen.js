import { ScreenLayout } from '../../components/ScreenLayout';

export const PortfoliosScreen = () => <ScreenLayout title="Portfolios" />;
