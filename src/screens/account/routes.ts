import type { ModuleRoute } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ProfileScreen } from './ProfileScreen';

export type AccountParams = {
  Profile: undefined;
  ChangePassword: undefined;
};

export const accountRoutes: ModuleRoute[] = [
  { name: 'Profile', path: 'profile', component: ProfileScreen },
  { name: 'ChangePassword', path: 'profile/password', component: ChangePasswordScreen },
];
