import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo } from 'react';
import { CrashBoundary } from '../components/AppFrame';
import { RoutesContext } from '../hooks/common/useMenu';
import { useCurrentUser } from '../hooks/data/useCurrentUser';
import { buildLinking } from './linking';
import { getStackRoutes, getTabRoutes, SIGNED_IN_ROUTES } from './routes';
import { SignedInLayout } from './SignedInLayout';
import { TabBar } from './TabBar';
import { ThemedContainer } from './ThemedContainer';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;
const renderLayout = (props) => <SignedInLayout {...props} />;

// A boundary per screen keeps the badge and other screens usable if one screen crashes.
const renderScreenLayout = ({ navigation, children }) => (
  <CrashBoundary onReset={() => navigation.canGoBack() && navigation.goBack()}>
    {children}
  </CrashBoundary>
);

function TabNavigator() {
  const routes = useContext(RoutesContext);
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
      backBehavior="history"
    >
      {getTabRoutes(routes).map(({ name, component, title }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}

export function SignedInStack() {
  const { role } = useCurrentUser();
  const routes = useMemo(
    () => SIGNED_IN_ROUTES.filter((route) => route.roles.includes(role)),
    [role],
  );
  const linking = useMemo(() => buildLinking(routes), [routes]);

  return (
    <RoutesContext value={routes}>
      <ThemedContainer linking={linking}>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={renderScreenLayout}
          layout={renderLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {getStackRoutes(routes).map(({ name, component, title }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Navigator>
      </ThemedContainer>
    </RoutesContext>
  );
}
