import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { CurrentUser } from '../store';

/** Params of the stack routes. Each area's `routes.ts` adds its own by module augmentation. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

/** Params of the tab routes of every role, augmented like `StackParams`. */
export interface TabParams {}

// React Navigation requires type aliases: an interface has no index signature.
export type RootStackParamList = Pick<StackParams, keyof StackParams>;
export type TabParamList = Pick<TabParams, keyof TabParams>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

export type Role = CurrentUser['role'];

/** The stack screens of one area, each with the roles that may open it. */
export type StackRoutes = {
  [Name in keyof RootStackParamList]?: {
    component: ComponentType<RootScreenProps<Name>>;
    roles: readonly Role[];
  };
};

/** A tab, declared in its area's `routes.ts` and listed in `tabs.ts`. */
export type TabRoute = {
  [Name in keyof TabParamList]: {
    name: Name;
    label: string;
    icon: LucideIcon;
    component: ComponentType<TabScreenProps<Name>>;
  };
}[keyof TabParamList];
