import { CircleSettingsScreen } from './CircleSettingsScreen';
import { MembersScreen } from './MembersScreen';
import { RemovedMembersScreen } from './RemovedMembersScreen';
import { ReportsScreen } from './ReportsScreen';

export const circleSettingsScreens = {
  CircleSettings: CircleSettingsScreen,
  Members: MembersScreen,
  RemovedMembers: RemovedMembersScreen,
  Reports: ReportsScreen,
};
