import { ScreenLayout } from '../../components/ScreenLayout';

export const ShortlistScreen = () => <ScreenLayout title="Shortlist" />;
