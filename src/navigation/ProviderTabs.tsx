import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useRecordActiveRole } from '@/hooks/navigation/useActiveRole';
import { useReviewBadgeCount } from '@/hooks/review/useReviewBadgeCount';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ProjectsScreen } from '@/screens/provider/ProjectsScreen';
import { ReviewScreen } from '@/screens/provider/ReviewScreen';

import type { ProviderTabParamList } from './routes';
import { getTabOptions, renderTabBar } from './tabOptions';

const Tab = createBottomTabNavigator<ProviderTabParamList>();

export function ProviderTabs(): ReactElement {
  useRecordActiveRole('provider');
  const reviewCount = useReviewBadgeCount();

  return (
    <Tab.Navigator screenOptions={getTabOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={{ tabBarBadge: reviewCount > 0 ? reviewCount : undefined }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
