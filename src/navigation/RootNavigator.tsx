import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { InAppNotification } from '../components/notifications/InAppNotification';
import { AccountContext } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { SignInScreen } from '../screens/account/SignInScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useSessionStore } from '../stores/sessionStore';
import { colors } from '../theme';
import { buildLinkingOptions, createLaunchUrlReader } from './linking';
import { listModuleRoutes } from './modules';
import type { ModuleRoute, RootStackParams, RouteName } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREEN_OPTIONS = { headerShown: false, title: 'Plenum' };
// A row can be tapped while the search keyboard is open, which must not cover the next screen.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

function renderRoute<Name extends RouteName>(route: ModuleRoute<Name>): ReactElement {
  return <Stack.Screen key={route.name} name={route.name} component={route.component} />;
}

export function RootNavigator(): ReactElement {
  const { platform, getQueue } = useRuntime();
  const user = useSessionStore((state) => state.session?.user);
  const [readLaunchUrl] = useState(() => createLaunchUrlReader(platform.links));
  const queue = getQueue();
  const account = useMemo(() => (user && queue ? { user, queue } : null), [user, queue]);

  if (account === null) {
    return (
      <NavigationContainer theme={THEME}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  const routes = listModuleRoutes(account.user);
  return (
    <AccountContext value={account}>
      <NavigationContainer theme={THEME} linking={buildLinkingOptions(routes, readLaunchUrl)}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={SCREEN_LISTENERS}>
          <Stack.Screen name="Home" component={HomeScreen} />
          {routes.map(renderRoute)}
        </Stack.Navigator>
        <InAppNotification />
      </NavigationContainer>
    </AccountContext>
  );
}
