import { ScreenLayout } from '../../components/ScreenLayout';

export const PriceCheckScreen = () => <ScreenLayout title="PriceCheck" />;
