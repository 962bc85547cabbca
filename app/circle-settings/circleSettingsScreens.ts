import { CircleSettingsScreen } from './CircleSettingsScreen';
import { MembersScreen } from './MembersScreen';
import { PaperStyleScreen } from './PaperStyleScreen';
import { RemovedMembersScreen } from './RemovedMembersScreen';
import { ReportsScreen } from './ReportsScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { TeamScreen } from './TeamScreen';
import { TeamsScreen } from './TeamsScreen';

export const circleSettingsScreens = {
  CircleSettings: CircleSettingsScreen,
  Members: MembersScreen,
  PaperStyle: PaperStyleScreen,
  RemovedMembers: RemovedMembersScreen,
  Reports: ReportsScreen,
  Schedule: ScheduleScreen,
  Team: TeamScreen,
  Teams: TeamsScreen,
};
