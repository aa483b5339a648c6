import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useRecordActiveRole } from '@/hooks/navigation/useActiveRole';
import { useOpenMyWorkWhenOffline } from '@/hooks/work/useOpenMyWorkWhenOffline';
import { EarningsScreen } from '@/screens/participant/EarningsScreen';
import { ExploreScreen } from '@/screens/participant/ExploreScreen';
import { MyWorkScreen } from '@/screens/participant/MyWorkScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import type { ParticipantTabParamList } from './routes';
import { getTabOptions, renderTabBar } from './tabOptions';

const Tab = createBottomTabNavigator<ParticipantTabParamList>();

export function ParticipantTabs(): ReactElement {
  useRecordActiveRole('participant');
  useOpenMyWorkWhenOffline();

  return (
    <Tab.Navigator screenOptions={getTabOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="MyWork" component={MyWorkScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
