import { EditionSetupScreen } from './EditionSetupScreen';

export const specialEditionScreens = { EditionSetup: EditionSetupScreen };
