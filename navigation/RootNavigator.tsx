import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { refetchOutdatedQueries } from '../contexts/queryCache';
import HandbookArticleScreen from '../screens/handbook/HandbookArticleScreen';
import InventoryImportScreen from '../screens/imports/InventoryImportScreen';
import SchemeImportScreen from '../screens/imports/SchemeImportScreen';
import BottleEditorScreen from '../screens/paints/BottleEditorScreen';
import CatalogScreen from '../screens/paints/CatalogScreen';
import ShoppingListScreen from '../screens/paints/ShoppingListScreen';
import DeskModeScreen from '../screens/projects/DeskModeScreen';
import MiniatureDetailScreen from '../screens/projects/MiniatureDetailScreen';
import PaintedRecordScreen from '../screens/projects/PaintedRecordScreen';
import ProjectDetailScreen from '../screens/projects/ProjectDetailScreen';
import LayerEditorScreen from '../screens/schemes/LayerEditorScreen';
import QuickLayersScreen from '../screens/schemes/QuickLayersScreen';
import SchemeEditorScreen from '../screens/schemes/SchemeEditorScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { useColors } from '../theme/colors';
import MainTabs from './MainTabs';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

export default function RootNavigator() {
  const queryClient = useQueryClient();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().page },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => refetchOutdatedQueries(queryClient)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="MiniatureDetail" component={MiniatureDetailScreen} />
        <Stack.Screen name="DeskMode" component={DeskModeScreen} />
        <Stack.Screen name="PaintedRecord" component={PaintedRecordScreen} />
        <Stack.Screen name="SchemeEditor" component={SchemeEditorScreen} />
        <Stack.Screen name="LayerEditor" component={LayerEditorScreen} />
        <Stack.Screen name="QuickLayers" component={QuickLayersScreen} />
        <Stack.Screen name="SchemeImport" component={SchemeImportScreen} />
        <Stack.Screen name="BottleEditor" component={BottleEditorScreen} />
        <Stack.Screen name="Catalog" component={CatalogScreen} />
        <Stack.Screen name="InventoryImport" component={InventoryImportScreen} />
        <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
        <Stack.Screen name="HandbookArticle" component={HandbookArticleScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
