import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';

const Tab = createBottomTabNavigator();

function renderTabs(options) {
  const refetch = jest.fn();
  const navigation = createNavigationContainerRef();
  function ListScreen() {
    useRefetchOnScreenFocus(refetch, options);
    return null;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Other">{() => null}</Tab.Screen>
        <Tab.Screen name="List" component={ListScreen} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  function openTabs(...names) {
    for (const name of names) act(() => navigation.navigate(name));
  }
  return { refetch, openTabs };
}

test('does not refetch on the first visit', () => {
  const { refetch, openTabs } = renderTabs();

  openTabs('List');

  expect(refetch).not.toHaveBeenCalled();
});

test('refetches on a return', () => {
  const { refetch, openTabs } = renderTabs();

  openTabs('List', 'Other', 'List');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('does not refetch while disabled', () => {
  const { refetch, openTabs } = renderTabs({ enabled: false });

  openTabs('List', 'Other', 'List');

  expect(refetch).not.toHaveBeenCalled();
});
