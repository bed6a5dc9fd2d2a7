import { ScreenLayout } from '../../components/ScreenLayout';

export const CompareScreen = () => <ScreenLayout title="Compare" />;
