import { ScreenLayout } from '../../components/ScreenLayout';

export const ScanScreen = () => <ScreenLayout title="Scan" />;
