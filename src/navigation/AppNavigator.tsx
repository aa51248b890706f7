import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { createContext, useContext, type ReactElement } from 'react';
import { useAppSelector } from '../hooks/storeHooks';
import { ConnectScreen } from '../screens/ConnectScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** Lets an entry point add options to every screen. */
export const ScreenOptionsContext = createContext<NativeStackNavigationOptions>({});

export function AppNavigator(): ReactElement {
  const account = useAppSelector(state => state.session.account);
  const screenOptions = useContext(ScreenOptionsContext);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right', ...screenOptions }}
    >
      {account ? (
        <Stack.Group>
          <Stack.Screen name="Inbox" component={InboxScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* A new connection changes the key, which removes these screens from the stack. */}
      <Stack.Group navigationKey={String(account?.connectedAt)}>
        <Stack.Screen name="Connect" component={ConnectScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
