import { ScreenLayout } from '../../components/ScreenLayout';

export const ReportsScreen = () => <ScreenLayout title="Reports" />;
