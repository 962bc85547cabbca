import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ArchiveScreen } from '../archive/ArchiveScreen';
import { SearchScreen } from '../archive/SearchScreen';
import { AcceptTermsScreen } from '../auth/AcceptTermsScreen';
import { CartoonScreen } from '../cartoon/CartoonScreen';
import { CircleSettingsScreen } from '../circle-settings/CircleSettingsScreen';
import { MembersScreen } from '../circle-settings/MembersScreen';
import { PaperStyleScreen } from '../circle-settings/PaperStyleScreen';
import { RemovedMembersScreen } from '../circle-settings/RemovedMembersScreen';
import { ReportsScreen } from '../circle-settings/ReportsScreen';
import { ScheduleScreen } from '../circle-settings/ScheduleScreen';
import { TeamScreen } from '../circle-settings/TeamScreen';
import { TeamsScreen } from '../circle-settings/TeamsScreen';
import { CirclesScreen } from '../circles/CirclesScreen';
import { CreateCircleScreen } from '../circles/CreateCircleScreen';
import { InviteScreen } from '../circles/InviteScreen';
import { JoinScreen } from '../circles/JoinScreen';
import { AddEmailReaderScreen } from '../email-readers/AddEmailReaderScreen';
import { EmailReadersScreen } from '../email-readers/EmailReadersScreen';
import { DataExportScreen } from '../exports/DataExportScreen';
import { NewsroomScreen } from '../newsroom/NewsroomScreen';
import { ShareScreen } from '../newsroom/ShareScreen';
import { WritePostScreen } from '../newsroom/WritePostScreen';
import { EventsScreen } from '../participation/EventsScreen';
import { FixtureImportScreen } from '../participation/FixtureImportScreen';
import { WeeklySetupScreen } from '../participation/WeeklySetupScreen';
import { PlansScreen } from '../plans/PlansScreen';
import { YearbookScreen } from '../plans/YearbookScreen';
import { PuzzlesScreen } from '../puzzles/PuzzlesScreen';
import { CorrectionScreen } from '../reader/CorrectionScreen';
import { BlockedMembersScreen } from '../settings/BlockedMembersScreen';
import { ChangeEmailScreen } from '../settings/ChangeEmailScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { PortraitScreen } from '../settings/PortraitScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { BrowserPostsScreen } from '../special-edition/BrowserPostsScreen';
import { ContributorsScreen } from '../special-edition/ContributorsScreen';
import { EditionSetupScreen } from '../special-edition/EditionSetupScreen';
import { GiftScreen } from '../special-edition/GiftScreen';
import { MyPaperScreen, PostPreviewScreen, ReaderScreen } from './deferredScreens';
import { publicScreens, READER_OPTIONS } from './publicScreens';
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
    AcceptTerms: { screen: AcceptTermsScreen, options: { animation: 'slide_from_bottom' } },
    Cartoon: { screen: CartoonScreen, options: { animation: 'slide_from_bottom' } },
    CircleSettings: CircleSettingsScreen,
    Members: MembersScreen,
    EmailReaders: EmailReadersScreen,
    AddEmailReader: AddEmailReaderScreen,
    PaperStyle: PaperStyleScreen,
    RemovedMembers: RemovedMembersScreen,
    Reports: ReportsScreen,
    Schedule: ScheduleScreen,
    Team: TeamScreen,
    Teams: TeamsScreen,
    CreateCircle: CreateCircleScreen,
    Invite: InviteScreen,
    Join: JoinScreen,
    WritePost: { screen: WritePostScreen, options: { animation: 'slide_from_bottom' } },
    Share: { screen: ShareScreen, options: { animation: 'slide_from_bottom' } },
    PostPreview: PostPreviewScreen,
    Events: EventsScreen,
    FixtureImport: FixtureImportScreen,
    WeeklySetup: WeeklySetupScreen,
    Plans: PlansScreen,
    Search: SearchScreen,
    Yearbook: YearbookScreen,
    DataExport: DataExportScreen,
    Puzzles: PuzzlesScreen,
    Reader: { screen: ReaderScreen, options: READER_OPTIONS },
    MyPaper: { screen: MyPaperScreen, options: READER_OPTIONS },
    BlockedMembers: BlockedMembersScreen,
    ChangeEmail: ChangeEmailScreen,
    Correction: { screen: CorrectionScreen, options: { animation: 'slide_from_bottom' } },
    Portrait: PortraitScreen,
    DeleteAccount: DeleteAccountScreen,
    Licenses: LicensesScreen,
    EditionSetup: EditionSetupScreen,
    Contributors: ContributorsScreen,
    BrowserPosts: BrowserPostsScreen,
    Gift: GiftScreen,
    ...publicScreens,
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
