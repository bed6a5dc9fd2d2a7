import { ScreenLayout } from '../../components/ScreenLayout';

export const PreparedByScreen = () => <ScreenLayout title="PreparedBy" />;
