import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useRevokeLeftoverSession } from '@/hooks/session/useRevokeLeftoverSession';
import { CodeEntryScreen } from '@/screens/auth/CodeEntryScreen';
import { EmailEntryScreen } from '@/screens/auth/EmailEntryScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { HelpScreen } from '@/screens/shared/HelpScreen';

import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedOutStack(): ReactElement {
  useRevokeLeftoverSession();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
