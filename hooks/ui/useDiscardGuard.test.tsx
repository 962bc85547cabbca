import {
  CommonActions,
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function FormScreen() {
  useDiscardGuard(true);
  return null;
}

it.each([
  ['GO_BACK', 'Form', CommonActions.goBack()],
  ['NAVIGATE', 'Form', CommonActions.navigate('Tabs', undefined, { pop: true })],
  ['POP_TO', 'Tabs', StackActions.popTo('Tabs')],
  ['REPLACE', 'Tabs', StackActions.replace('Tabs')],
])('after an unconfirmed %s the route is %s', async (_type, expectedName, action) => {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Form'));

  await act(async () => navigation.dispatch(action));

  expect(navigation.getCurrentRoute().name).toBe(expectedName);
});
