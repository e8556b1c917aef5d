import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { JobListScreen } from '@/screens/tabs/JobListScreen';
import { MapScreen } from '@/screens/tabs/MapScreen';
import { NewJobScreen } from '@/screens/tabs/NewJobScreen';
import { SettingsScreen } from '@/screens/tabs/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'Jobs', label: 'Jobs', icon: ClipboardList, component: JobListScreen },
  { name: 'Map', label: 'Map', icon: MapIcon, component: MapScreen },
  { name: 'NewJob', label: 'New job', icon: CirclePlus, component: NewJobScreen },
  { name: 'Settings', label: 'Settings', icon: Settings, component: SettingsScreen },
];

const getTabColor = (isFocused) => (isFocused ? 'onHeader' : 'headerMuted');

const createTabOptions = ({ label, icon }) => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => <Icon icon={icon} color={getTabColor(focused)} size={24} />,
  tabBarLabel: ({ focused }) => (
    <Text variant="label" color={getTabColor(focused)} weight={focused ? 'bold' : 'medium'} maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  ),
});

export function TabNavigator() {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingTop: 4,
    backgroundColor: colors.header,
    borderTopWidth: 0,
  };
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} component={tab.component} options={createTabOptions(tab)} />
      ))}
    </Tab.Navigator>
  );
}
