import { CircleSettingsScreen } from './CircleSettingsScreen';
import { MembersScreen } from './MembersScreen';
import { ReportsScreen } from './ReportsScreen';

export const circleSettingsScreens = {
  CircleSettings: CircleSettingsScreen,
  Members: MembersScreen,
  Reports: ReportsScreen,
};
