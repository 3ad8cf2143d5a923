import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { colors, fonts } from '../constants/theme';
import { TABS } from './tabs';
import TabStack from './TabStack';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, border: colors.track },
};

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.tabLabel,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, icon, routes }) => (
          <Tab.Screen
            key={name}
            name={`${name}Tab`}
            options={{
              title: name,
              tabBarAccessibilityLabel: `${name} tab`,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
              ),
            }}
          >
            {() => <TabStack routes={routes} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabLabel: {
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.1,
  },
});
