import { ScreenLayout } from '../../components/ScreenLayout';

export const TowerScreen = () => <ScreenLayout title="Tower" />;
