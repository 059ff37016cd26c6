import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Projects: undefined;
  Schemes: undefined;
  Paints: undefined;
  Handbook: undefined;
};

/** Routes carry ids, never records. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProjectDetail: { projectId: string };
  MiniatureDetail: { miniatureId: string };
  DeskMode: { miniatureId: string };
  PaintedRecord: { miniatureId: string };
  SchemeEditor: { schemeId: string };
  /** Without `layerId`, the editor creates a layer. */
  LayerEditor: { schemeId: string; layerId?: string };
  QuickLayers: { schemeId: string };
  SchemeImport: undefined;
  /** Without `bottleId`, the editor creates a bottle. */
  BottleEditor: { bottleId?: string; initialName?: string };
  Catalog: { initialQuery?: string };
  InventoryImport: undefined;
  ShoppingList: undefined;
  HandbookArticle: { articleId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
