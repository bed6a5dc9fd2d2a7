import { ScreenLayout } from '../../components/ScreenLayout';

export const DataAndMethodsScreen = () => <ScreenLayout title="About" />;
