import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Droplets from 'lucide-react-native/icons/droplets';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { IconSource } from '../components/Icon';
import HandbookScreen from '../screens/handbook/HandbookScreen';
import PaintsScreen from '../screens/paints/PaintsScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import SchemesScreen from '../screens/schemes/SchemesScreen';
import CapsuleTabBar from './CapsuleTabBar';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <CapsuleTabBar {...props} />;

function createTabOptions(Source: IconSource): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Source color={color} size={size} /> };
}

export default function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions(LayoutGrid)}
      />
      <Tab.Screen name="Schemes" component={SchemesScreen} options={createTabOptions(SwatchBook)} />
      <Tab.Screen name="Paints" component={PaintsScreen} options={createTabOptions(Droplets)} />
      <Tab.Screen name="Handbook" component={HandbookScreen} options={createTabOptions(BookOpen)} />
    </Tab.Navigator>
  );
}
