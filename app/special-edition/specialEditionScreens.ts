import { ContributorsScreen } from './ContributorsScreen';
import { EditionSetupScreen } from './EditionSetupScreen';
import { GiftScreen } from './GiftScreen';

export const specialEditionScreens = {
  EditionSetup: EditionSetupScreen,
  Contributors: ContributorsScreen,
  Gift: GiftScreen,
};
