import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useRecordActiveRole } from '@/hooks/navigation/useActiveRole';
import { useBadgeCounts } from '@/hooks/notifications/useBadgeCounts';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ProjectsScreen } from '@/screens/provider/ProjectsScreen';
import { ReviewScreen } from '@/screens/provider/ReviewScreen';

import type { ProviderTabParamList } from './routes';
import { getTabOptions, renderTabBar } from './tabOptions';

const Tab = createBottomTabNavigator<ProviderTabParamList>();

export function ProviderTabs(): ReactElement {
  useRecordActiveRole('provider');
  const { reviewQueueCount } = useBadgeCounts();

  return (
    <Tab.Navigator screenOptions={getTabOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={{ tabBarBadge: reviewQueueCount > 0 ? reviewQueueCount : undefined }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
