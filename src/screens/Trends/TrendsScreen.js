import { ScreenLayout } from '../../components/ScreenLayout';

export const TrendsScreen = () => <ScreenLayout title="Trends" />;
