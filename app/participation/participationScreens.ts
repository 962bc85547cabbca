import { EventsScreen } from './EventsScreen';
import { WeeklySetupScreen } from './WeeklySetupScreen';

export const participationScreens = { Events: EventsScreen, WeeklySetup: WeeklySetupScreen };
