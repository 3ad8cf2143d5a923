import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ErrorBoundary from '../components/ErrorBoundary';
import IconButton from '../components/IconButton';
import { colors, fonts } from '../constants/theme';
import { HERD_FILE_ROUTES } from './routes/herdFileRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerStyle: { backgroundColor: colors.header },
  headerTintColor: colors.accent,
  headerTitleStyle: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 20 },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The iOS long-press menu would pop several screens past a form's discard prompt.
  headerBackButtonMenuEnabled: false,
  // On iOS 26 a drag anywhere goes back by default, which conflicts with dragging across a chart.
  fullScreenGestureEnabled: false,
};

function getHomeOptions(navigation) {
  return {
    headerRight: () => (
      <IconButton
        icon="settings-outline"
        label="Settings"
        color={colors.accent}
        onPress={() => navigation.navigate('Settings')}
      />
    ),
  };
}

/** The stack of one tab. `routes` are `{ name, title, component }`, and the first is the tab's home. */
export default function TabStack({ routes }) {
  const homeName = routes[0].name;

  function renderScreenLayout({ route, navigation, children }) {
    const isHome = route.name === homeName;
    return (
      <ErrorBoundary
        resetLabel={isHome ? 'Try again' : 'Go back'}
        onReset={isHome ? null : navigation.goBack}
      >
        {children}
      </ErrorBoundary>
    );
  }

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {[...routes, ...SETTINGS_ROUTES, ...HERD_FILE_ROUTES].map(({ name, title, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={({ navigation }) => ({ title, ...(name === homeName && getHomeOptions(navigation)) })}
        />
      ))}
    </Stack.Navigator>
  );
}
