import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DarkTheme, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { BatchEditorScreen } from '../chemicals/BatchEditorScreen';
import { ChemicalEditorScreen } from '../chemicals/ChemicalEditorScreen';
import { ChemicalScreen } from '../chemicals/ChemicalScreen';
import { ChemicalsScreen } from '../chemicals/ChemicalsScreen';
import { DevelopScreen } from '../develop/DevelopScreen';
import { RecipeScreen } from '../develop/RecipeScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { JournalEntryScreen } from '../journal/JournalEntryScreen';
import { JournalScreen } from '../journal/JournalScreen';
import { MoreScreen } from '../more/MoreScreen';
import { PhotoScreen } from '../photos/PhotoScreen';
import { PhotosScreen } from '../photos/PhotosScreen';
import { RecipeEditorScreen } from '../recipeEditor/RecipeEditorScreen';
import { LightPanelScreen } from '../scan/LightPanelScreen';
import { ScanScreen } from '../scan/ScanScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SetupScreen } from '../setup/SetupScreen';
import { useTheme } from '../theme/ThemeContext';
import { navigatePending, navigationRef } from './navigationRef';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { Develop: DevelopScreen, Scan: ScanScreen, Photos: PhotosScreen, More: MoreScreen },
});

const Stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    Recipe: RecipeScreen,
    Setup: SetupScreen,
    RecipeEditor: RecipeEditorScreen,
    Journal: JournalScreen,
    JournalEntry: JournalEntryScreen,
    Chemicals: ChemicalsScreen,
    Chemical: ChemicalScreen,
    ChemicalEditor: ChemicalEditorScreen,
    BatchEditor: BatchEditorScreen,
    Settings: SettingsScreen,
    // An iPhone would take a drag of the crop or of a slider for a swipe back.
    Editor: { screen: EditorScreen, options: { gestureEnabled: false } },
    LightPanel: LightPanelScreen,
    Photo: PhotoScreen,
  },
});

type Routes = StaticParamList<typeof Stack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type routes
    interface RootParamList extends Routes {}
  }
}

const Navigation = createStaticNavigation(Stack);

export function Navigator(): ReactElement {
  const { colours } = useTheme();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      colors: {
        primary: colours.accent,
        background: colours.ground,
        card: colours.surface,
        text: colours.text,
        border: colours.line,
        notification: colours.accent,
      },
    }),
    [colours],
  );
  return (
    <Navigation
      // The static container's type takes no typed routes.
      ref={navigationRef as ComponentProps<typeof Navigation>['ref']}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={navigatePending}
    />
  );
}
