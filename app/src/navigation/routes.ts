import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { PaywallReason } from '../features/paywall/use-open-paywall.ts';

export type TabParamList = {
  Continue: undefined;
  Explore: undefined;
  Library: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { query?: string } | undefined;
  /** `showNote` shows the pause note although the series is still on hold. */
  SeriesDetail: { seriesId: string; showNote?: boolean };
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Credits: undefined;
  Titles: undefined;
  Banners: undefined;
  ShareTopFive: undefined;
  Lists: undefined;
  ListEditor: { listId: string };
  Import: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const LINKING_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Continue: '', Explore: 'explore', Library: 'library', Profile: 'profile' } },
    Search: 'search',
    SeriesDetail: { path: 'series/:seriesId', parse: { showNote: (value) => value === 'true' } },
    Paywall: 'pro/:reason',
    Settings: 'settings',
    Credits: 'credits',
    Titles: 'titles',
    Banners: 'banners',
    ShareTopFive: 'top-five',
    Lists: 'lists',
    ListEditor: 'list/:listId',
    Import: 'import',
  },
};
