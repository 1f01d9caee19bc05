import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, useMemo } from 'react';
import { CrashBoundary } from '../components/AppFrame';
import { RoutesContext } from '../hooks/common/useMenu';
import { useOpenConcerns } from '../hooks/control/useOpenConcerns';
import { useCurrentUser } from '../hooks/data/useCurrentUser';
import { isAdmin } from '../rules/roles';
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

function TabNavigator({ navigation }) {
  const routes = useContext(RoutesContext);
  const hasControlTab = isAdmin(useCurrentUser());
  // After a deep link or a reload, Back takes an admin to Control.
  useEffect(() => {
    if (hasControlTab && !navigation.isFocused()) navigation.setParams({ screen: 'ControlHome' });
  }, [hasControlTab, navigation]);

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

// A separate component, so that a change in the count does not render the navigators again.
function SignedInContainer(props) {
  return <ThemedContainer titleCount={useOpenConcerns()?.length} {...props} />;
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
      <SignedInContainer linking={linking}>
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
      </SignedInContainer>
    </RoutesContext>
  );
}
