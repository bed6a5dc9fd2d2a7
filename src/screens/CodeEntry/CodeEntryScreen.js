import { ScreenLayout } from '../../components/ScreenLayout';

export const CodeEntryScreen = () => <ScreenLayout title="CodeEntry" />;
