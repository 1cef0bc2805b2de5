import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { MapRoutes } from './routes/map';
import type { PlanRoutes } from './routes/plan';
import type { StationRoutes } from './routes/station';
import type { StatusRoutes } from './routes/status';

export type TabParamList = {
  Map: undefined;
  Plan: undefined;
  Status: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & MapRoutes &
  PlanRoutes &
  StationRoutes &
  StatusRoutes &
  AccountRoutes;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
