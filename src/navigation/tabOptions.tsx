import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/ui/TabBar';
import { i18n } from '@/i18n/i18n';

import type { TabParamList } from './routes';

const TAB_ICONS = {
  Explore: Compass,
  MyWork: ClipboardList,
  Earnings: Wallet,
  Projects: FolderOpen,
  Review: Inbox,
  Profile: CircleUserRound,
};

export function getTabOptions({
  route,
}: {
  route: { name: keyof TabParamList };
}): BottomTabNavigationOptions {
  const TabIcon = TAB_ICONS[route.name];
  return {
    headerShown: false,
    title: i18n.t(`tabs.${route.name}`),
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} strokeWidth={1.75} />,
  };
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
