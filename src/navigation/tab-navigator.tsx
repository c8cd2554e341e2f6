import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-names';
import { useColors } from '@/components/ui/theme-scope';
import { FONT_FAMILIES, TAB_BAR_HEIGHT } from '@/constants/tokens';
import { CollectionScreen } from '@/features/films/collection-screen';
import { HomeScreen } from '@/features/home/home-screen';
import { MaterialsScreen } from '@/features/materials/materials-screen';
import { ProjectsScreen } from '@/features/projects/projects-screen';
import { WritingScreen } from '@/features/writing/writing-screen';
import { playHaptic } from '@/lib/haptics';

import type { TabParams } from './routes';

/** Below this width, "Collection" does not fit its tab at the usual label size. */
const NARROW_SCREEN_WIDTH = 360;

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, { idle: IconName; selected: IconName }> = {
  Home: { idle: 'home', selected: 'homeFilled' },
  Collection: { idle: 'film', selected: 'filmFilled' },
  Materials: { idle: 'images', selected: 'imagesFilled' },
  Writing: { idle: 'edit', selected: 'editFilled' },
  Projects: { idle: 'project', selected: 'projectFilled' },
};

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  function getTabOptions(name: keyof TabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: name,
      tabBarActiveTintColor: colors.headerAccent,
      tabBarInactiveTintColor: colors.onHeaderMuted,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: {
        fontFamily: FONT_FAMILIES.sansSemiBold,
        fontWeight: 'normal',
        fontSize: isNarrowScreen ? 10 : 11,
        lineHeight: 15,
      },
      tabBarStyle: {
        backgroundColor: colors.header,
        borderTopWidth: 0,
        height: TAB_BAR_HEIGHT + insets.bottom,
        paddingTop: 2,
      },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={TAB_ICONS[name][focused ? 'selected' : 'idle']}
          size={24}
          color={focused ? 'headerAccent' : 'onHeaderMuted'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenListeners={{ tabPress: () => playHaptic('selection') }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Collection" component={CollectionScreen} />
      <Tabs.Screen name="Materials" component={MaterialsScreen} />
      <Tabs.Screen name="Writing" component={WritingScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
    </Tabs.Navigator>
  );
}
