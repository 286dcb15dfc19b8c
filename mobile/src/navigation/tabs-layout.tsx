import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Info from '@lucide/icons/icons/info';
import MapPin from '@lucide/icons/icons/map-pin';
import Search from '@lucide/icons/icons/search';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/language-context';
import { Icon } from '../ui/icon';
import { fonts, useColours, useIsWideLayout } from '../ui/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: '(search)', titleKey: 'searchTab', icon: Search },
  { routeName: 'centres', titleKey: 'centresTab', icon: MapPin },
  { routeName: 'calendar', titleKey: 'calendarTab', icon: CalendarDays },
  { routeName: 'info', titleKey: 'infoTab', icon: Info },
] as const;

export function TabsLayout() {
  const messages = useMessages(commonMessages);
  const colours = useColours();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      tabBar={(props) => (
        <View role="navigation" style={isWide && styles.sidebarContainer}>
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarActiveTintColor: colours.accent,
        tabBarActiveBackgroundColor: isWide ? colours.accentSurface : undefined,
        tabBarInactiveTintColor: colours.textMuted,
        tabBarIconStyle: isWide && styles.sidebarIcon,
        tabBarLabelStyle: isWide ? styles.sidebarLabel : styles.label,
        tabBarStyle: isWide ? styles.sidebar : { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: messages[titleKey],
            tabBarAccessibilityLabel: messages[titleKey],
            tabBarIcon: ({ focused }) => (
              <Icon
                glyph={icon}
                colour={focused ? 'accent' : 'textMuted'}
                size={24}
                strokeWidth={focused ? 2.6 : 1.8}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 12 },
  sidebarContainer: { flexDirection: 'row' },
  sidebar: { minWidth: 200 },
  sidebarIcon: { height: 32 },
  sidebarLabel: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 16 },
});
