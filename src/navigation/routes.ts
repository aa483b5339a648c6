import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Task, User } from '@/services/api/generated/types.gen';

export type ParticipantTabParamList = {
  Explore: undefined;
  MyWork: { submittedApplicationId?: string } | undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type ProviderTabParamList = {
  Projects: undefined;
  Review: { projectId?: string } | undefined;
  Profile: undefined;
};

export type TabParamList = ParticipantTabParamList & ProviderTabParamList;

/** Screens that open above the tabs. */
export type DetailParamList = {
  ProjectDetail: { projectId: string };
  TaskRunner: { applicationId: string };
  ApplicationDetail: { applicationId: string };
  ProjectEditor: { projectId?: string; step?: 'payment' } | undefined;
  TaskPreview: { tasks: Task[] };
  OwnedProject: { projectId: string };
  TextAnswers: { projectId: string; taskId: string };
  Submission: { applicationId: string; projectId?: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  Account: undefined;
  Help: undefined;
};

export type RootStackParamList = DetailParamList & {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: undefined;
  RoleSetup: undefined;
  AttributeSetup: Pick<User, 'roles' | 'displayName'>;
  ParticipantTabs: NavigatorScreenParams<ParticipantTabParamList> | undefined;
  ProviderTabs: NavigatorScreenParams<ProviderTabParamList> | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = Pick<
  BottomTabScreenProps<TabParamList, Name>,
  'route'
>;

type DestinationOf<ParamList> = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? { screen: Name; params?: ParamList[Name] }
    : { screen: Name; params: ParamList[Name] };
}[keyof ParamList];

/** A signed-in screen with its parameters, in either role. */
export type Destination = DestinationOf<TabParamList & DetailParamList>;
