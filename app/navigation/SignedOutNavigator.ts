import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '../auth/SignInScreen';
import { publicScreens } from './publicScreens';

export const SignedOutNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { SignIn: SignInScreen, ...publicScreens },
}).getComponent();
