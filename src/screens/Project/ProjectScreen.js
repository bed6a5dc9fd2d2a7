import { ScreenLayout } from '../../components/ScreenLayout';

export const ProjectScreen = () => <ScreenLayout title="Project" />;
