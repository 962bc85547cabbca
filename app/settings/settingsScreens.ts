import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LicensesScreen } from './LicensesScreen';

export const settingsScreens = { DeleteAccount: DeleteAccountScreen, Licenses: LicensesScreen };
