import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAnswerSync } from '@/hooks/answers/useAnswerSync';
import { useActiveRole } from '@/hooks/navigation/useActiveRole';
import { TABS_ROUTE_BY_ROLE } from '@/hooks/navigation/useOpenDestination';
import { usePushNotifications } from '@/hooks/notifications/usePushNotifications';
import { ApplicationDetailScreen } from '@/screens/participant/ApplicationDetailScreen';
import { ProjectDetailScreen } from '@/screens/participant/ProjectDetailScreen';
import { TaskRunnerScreen } from '@/screens/participant/TaskRunnerScreen';
import { AccountScreen } from '@/screens/profile/AccountScreen';
import { NotificationSettingsScreen } from '@/screens/profile/NotificationSettingsScreen';
import { OwnedProjectScreen } from '@/screens/provider/OwnedProjectScreen';
import { ProjectEditorScreen } from '@/screens/provider/ProjectEditorScreen';
import { SubmissionScreen } from '@/screens/provider/SubmissionScreen';
import { TaskPreviewScreen } from '@/screens/provider/TaskPreviewScreen';
import { TextAnswersScreen } from '@/screens/provider/TextAnswersScreen';
import { HelpScreen } from '@/screens/shared/HelpScreen';
import { NotificationsScreen } from '@/screens/shared/NotificationsScreen';

import { useOpenPendingDeepLink } from './deepLinks';
import { ParticipantTabs } from './ParticipantTabs';
import { ProviderTabs } from './ProviderTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInStack(): ReactElement {
  const activeRole = useActiveRole();
  useAnswerSync();
  usePushNotifications();
  useOpenPendingDeepLink();

  return (
    <Stack.Navigator initialRouteName={TABS_ROUTE_BY_ROLE[activeRole]} screenOptions={{ headerShown: false }}>
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="ParticipantTabs" component={ParticipantTabs} />
        <Stack.Screen name="ProviderTabs" component={ProviderTabs} />
      </Stack.Group>
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="TaskRunner" component={TaskRunnerScreen} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
      <Stack.Screen name="TaskPreview" component={TaskPreviewScreen} />
      <Stack.Screen name="OwnedProject" component={OwnedProjectScreen} />
      <Stack.Screen name="TextAnswers" component={TextAnswersScreen} />
      <Stack.Screen name="Submission" component={SubmissionScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Navigator>
  );
}
