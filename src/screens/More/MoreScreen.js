import { ScreenLayout } from '../../components/ScreenLayout';

export const MoreScreen = () => <ScreenLayout title="More" />;
