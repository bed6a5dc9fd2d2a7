import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DataAndMethodsScreen } from '../screens/About/DataAndMethodsScreen';
import { CalculatorsScreen } from '../screens/Calculators/CalculatorsScreen';
import { CodeEntryScreen } from '../screens/CodeEntry/CodeEntryScreen';
import { PortfoliosScreen } from '../screens/Portfolios/PortfoliosScreen';
import { PreparedByScreen } from '../screens/PreparedBy/PreparedByScreen';
import { PriceCheckScreen } from '../screens/PriceCheck/PriceCheckScreen';
import { ProjectScreen } from '../screens/Project/ProjectScreen';
import { QuarterSalesScreen } from '../screens/QuarterSales/QuarterSalesScreen';
import { ReportLibraryScreen } from '../screens/Reports/ReportLibraryScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TowerScreen } from '../screens/Tower/TowerScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

export const RootStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="About" component={DataAndMethodsScreen} />
    <Stack.Screen name="Calculators" component={CalculatorsScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    <Stack.Screen name="Portfolios" component={PortfoliosScreen} />
    <Stack.Screen name="PreparedBy" component={PreparedByScreen} />
    <Stack.Screen name="PriceCheck" component={PriceCheckScreen} />
    <Stack.Screen name="Project" component={ProjectScreen} />
    <Stack.Screen name="QuarterSales" component={QuarterSalesScreen} />
    <Stack.Screen name="Reports" component={ReportLibraryScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Tower" component={TowerScreen} />
  </Stack.Navigator>
);
