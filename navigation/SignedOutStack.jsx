import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServerUrl } from '../hooks/account/useServerUrl';
import { usePreferences } from '../hooks/common/usePreferences';
import { Introduction } from '../screens/account/Introduction';
import { ServerSetup } from '../screens/account/ServerSetup';
import { SignIn } from '../screens/account/SignIn';
import { ThemedContainer } from './ThemedContainer';

const Stack = createNativeStackNavigator();

function getCurrentScreen(hasSeenIntroduction, serverUrl) {
  if (!hasSeenIntroduction) return { name: 'Introduction', component: Introduction };
  if (!serverUrl) return { name: 'ServerSetup', component: ServerSetup };
  return { name: 'SignIn', component: SignIn, options: { title: 'Sign in' } };
}

/** Has no linking config, so a deep link's URL is kept and opens after sign-in. */
export function SignedOutStack() {
  const [{ hasSeenIntroduction }] = usePreferences();
  const { serverUrl } = useServerUrl();
  return (
    <ThemedContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen {...getCurrentScreen(hasSeenIntroduction, serverUrl)} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
