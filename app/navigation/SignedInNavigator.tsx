import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ArchiveScreen } from '../archive/ArchiveScreen';
import { cartoonScreens } from '../cartoon/cartoonScreens';
import { circleSettingsScreens } from '../circle-settings/circleSettingsScreens';
import { circleScreens } from '../circles/circleScreens';
import { CirclesScreen } from '../circles/CirclesScreen';
import { NewsroomScreen } from '../newsroom/NewsroomScreen';
import { newsroomScreens } from '../newsroom/newsroomScreens';
import { participationScreens } from '../participation/participationScreens';
import { planScreens } from '../plans/planScreens';
import { puzzleScreens } from '../puzzles/puzzleScreens';
import { readerScreens } from '../reader/readerScreens';
import { SettingsScreen } from '../settings/SettingsScreen';
import { settingsScreens } from '../settings/settingsScreens';
import { specialEditionScreens } from '../special-edition/specialEditionScreens';
import { publicScreens } from './publicScreens';
import { TabBar } from './TabBar';

const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Circles: CirclesScreen,
    Newsroom: NewsroomScreen,
    Archive: ArchiveScreen,
    Settings: SettingsScreen,
  },
});

// No screen uses a native modal presentation, because on iOS that would cover sheets and toasts.
const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    ...cartoonScreens,
    ...circleScreens,
    ...circleSettingsScreens,
    ...newsroomScreens,
    ...participationScreens,
    ...planScreens,
    ...publicScreens,
    ...puzzleScreens,
    ...readerScreens,
    ...settingsScreens,
    ...specialEditionScreens,
  },
});

type RootStackParamList = StaticParamList<typeof rootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}

export const SignedInNavigator = rootStack.getComponent();
