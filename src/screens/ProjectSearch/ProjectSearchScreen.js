import { ScreenLayout } from '../../components/ScreenLayout';

export const ProjectSearchScreen = () => <ScreenLayout title="ProjectSearch" />;
