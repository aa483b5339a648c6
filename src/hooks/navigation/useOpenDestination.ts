import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback } from 'react';

import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { Destination } from '@/navigation/routes';
import type { Role } from '@/services/api/generated/types.gen';

import { useActiveRole } from './useActiveRole';

export const TABS_ROUTE_BY_ROLE = { participant: 'ParticipantTabs', provider: 'ProviderTabs' } as const;

const TAB_SCREENS: Destination['screen'][] = [
  'Explore',
  'MyWork',
  'Earnings',
  'Projects',
  'Review',
  'Profile',
];

/** A screen that is not listed opens in either role. */
const ROLE_BY_SCREEN: Partial<Record<Destination['screen'], Role>> = {
  Explore: 'participant',
  MyWork: 'participant',
  Earnings: 'participant',
  TaskRunner: 'participant',
  ApplicationDetail: 'participant',
  Projects: 'provider',
  Review: 'provider',
  ProjectEditor: 'provider',
  OwnedProject: 'provider',
  TextAnswers: 'provider',
  Submission: 'provider',
};

/**
 * Returns a function that opens any signed-in screen from anywhere. It switches to the screen's
 * role (or to `requestedRole`), and adds that role to an account that lacks it.
 */
export function useOpenDestination(): (destination: Destination, requestedRole?: Role) => void {
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('useOpenDestination was called outside NavigationContainer.');
  const activeRole = useActiveRole();
  const { roles } = useCurrentUser();
  const { mutate: updateProfile } = useUpdateProfile();

  return useCallback(
    ({ screen, params }, requestedRole) => {
      const role = requestedRole ?? ROLE_BY_SCREEN[screen] ?? activeRole;
      if (!roles.includes(role)) updateProfile({ roles: [...roles, role] });

      const tabsRoute = TABS_ROUTE_BY_ROLE[role];
      const isTab = TAB_SCREENS.includes(screen);
      if (role !== activeRole) {
        const routes = isTab
          ? [{ name: tabsRoute, params: { screen, params } }]
          : [{ name: tabsRoute }, { name: screen, params }];
        navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
        return;
      }
      if (isTab) {
        navigation.dispatch(StackActions.popTo(tabsRoute, { screen, params }));
        return;
      }
      const currentRoute = navigation.getCurrentRoute();
      const isOpen =
        currentRoute?.name === screen && JSON.stringify(currentRoute.params) === JSON.stringify(params);
      if (!isOpen) navigation.dispatch(StackActions.push(screen, params));
    },
    [navigation, activeRole, roles, updateProfile],
  );
}
