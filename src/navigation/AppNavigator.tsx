import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { createContext, useContext, type ReactElement } from 'react';
import { useAppSelector } from '../hooks/storeHooks';
import { ActorListScreen } from '../screens/ActorListScreen';
import { AppInfoScreen } from '../screens/AppInfoScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { OpenSourceScreen } from '../screens/OpenSourceScreen';
import { PersonalTokenScreen } from '../screens/PersonalTokenScreen';
import { RuleEditorScreen } from '../screens/RuleEditorScreen';
import { RulesScreen } from '../screens/RulesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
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
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ActorList" component={ActorListScreen} />
          <Stack.Screen name="AppInfo" component={AppInfoScreen} />
          <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* A new connection changes the key, which removes these screens from the stack. */}
      <Stack.Group navigationKey={String(account?.connectedAt)}>
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="PersonalToken" component={PersonalTokenScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
