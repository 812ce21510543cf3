import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ContinueScreen } from '../features/continue/ContinueScreen.tsx';
import { BannersScreen } from '../features/cosmetics/BannersScreen.tsx';
import { TitlesScreen } from '../features/cosmetics/TitlesScreen.tsx';
import { ExploreScreen } from '../features/explore/ExploreScreen.tsx';
import { ImportScreen } from '../features/import/ImportScreen.tsx';
import { LibraryScreen } from '../features/library/LibraryScreen.tsx';
import { ListEditorScreen } from '../features/lists/ListEditorScreen.tsx';
import { ListsScreen } from '../features/lists/ListsScreen.tsx';
import { PaywallScreen } from '../features/paywall/PaywallScreen.tsx';
import { ProfileScreen } from '../features/profile/ProfileScreen.tsx';
import { SearchScreen } from '../features/search/SearchScreen.tsx';
import { SeriesDetailScreen } from '../features/series/SeriesDetailScreen.tsx';
import { CreditsScreen } from '../features/settings/CreditsScreen.tsx';
import { SettingsScreen } from '../features/settings/SettingsScreen.tsx';
import { ShareTopFiveScreen } from '../features/top-five/ShareTopFiveScreen.tsx';
import { useIsWideLayout } from '../ui/theme.ts';
import type { RootStackParamList, TabParamList } from './routes.ts';
import { ScreenContainer } from './ScreenContainer.tsx';
import { TabBar } from './TabBar.tsx';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

// In a browser `card` gives a covered screen `display: none`. FlashList then measures its rows as
// zero points high, and mounts all of them.
const STACK_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

function renderScreenContainer({ children }: { children: ReactNode }) {
  return <ScreenContainer>{children}</ScreenContainer>;
}

function TabNavigator() {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenLayout={renderScreenContainer}
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Continue" component={ContinueScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
      screenLayout={renderScreenContainer}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Titles" component={TitlesScreen} />
      <Stack.Screen name="Banners" component={BannersScreen} />
      <Stack.Screen name="ShareTopFive" component={ShareTopFiveScreen} />
      <Stack.Screen name="Lists" component={ListsScreen} />
      <Stack.Screen name="ListEditor" component={ListEditorScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
