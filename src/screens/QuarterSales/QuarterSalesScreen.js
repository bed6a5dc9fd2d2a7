import { ScreenLayout } from '../../components/ScreenLayout';

export const QuarterSalesScreen = () => <ScreenLayout title="QuarterSales" />;
