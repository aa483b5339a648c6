import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { UiProvider } from '@/components/ui/UiProvider';
import { useCurrentUser, useCurrentUserSync } from '@/hooks/session/useCurrentUser';
import { AttributeSetupScreen } from '@/screens/auth/AttributeSetupScreen';
import { RoleSetupScreen } from '@/screens/auth/RoleSetupScreen';
import { selectUserId, useSessionStore } from '@/stores/useSessionStore';
import { hasValidCodeRequest } from '@/stores/useSignInStore';
import type { ColorScheme } from '@/theme/palettes';

import { AccountQueryProvider } from './AccountQueryProvider';
import { navigationRef } from './navigationRef';
import { navigationThemes } from './navigationThemes';
import type { RootStackParamList } from './routes';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

interface RootNavigatorProps {
  colorScheme: ColorScheme;
}

const Stack = createNativeStackNavigator<RootStackParamList>();

const CODE_ENTRY_STATE: InitialState = {
  routes: [{ name: 'Welcome' }, { name: 'EmailEntry' }, { name: 'CodeEntry' }],
};

export function RootNavigator({ colorScheme }: RootNavigatorProps): ReactElement {
  const userId = useSessionStore(selectUserId);

  return (
    <AccountQueryProvider key={userId} userId={userId}>
      {userId === null ? (
        <StackContainer
          colorScheme={colorScheme}
          initialState={hasValidCodeRequest() ? CODE_ENTRY_STATE : undefined}
        >
          <SignedOutStack />
        </StackContainer>
      ) : (
        <AccountNavigator colorScheme={colorScheme} />
      )}
    </AccountQueryProvider>
  );
}

function AccountNavigator({ colorScheme }: RootNavigatorProps): ReactElement {
  useCurrentUserSync();
  const { roles } = useCurrentUser();

  if (roles.length === 0) {
    return (
      <StackContainer key="roleSetup" colorScheme={colorScheme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="RoleSetup" component={RoleSetupScreen} />
          <Stack.Screen name="AttributeSetup" component={AttributeSetupScreen} />
        </Stack.Navigator>
      </StackContainer>
    );
  }
  return (
    <StackContainer key="signedIn" colorScheme={colorScheme}>
      <SignedInStack />
    </StackContainer>
  );
}

interface StackContainerProps extends RootNavigatorProps {
  initialState?: InitialState;
  children: ReactNode;
}

function StackContainer({ colorScheme, initialState, children }: StackContainerProps): ReactElement {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemes[colorScheme]}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}
