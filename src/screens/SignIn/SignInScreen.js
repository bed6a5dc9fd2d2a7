import { ScreenLayout } from '../../components/ScreenLayout';

export const SignInScreen = () => <ScreenLayout title="SignIn" />;
