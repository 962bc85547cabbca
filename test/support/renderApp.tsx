import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { SessionCache } from '@/state/session/SessionCache';
// The app loads these on first use. Compiling them takes too long for one test's timeout.
import '@/app/newsroom/PostPreviewScreen';
import '@/app/reader/ReaderScreen';

// The first render of a screen loads its modules, which is slow on a small machine.
configure({ asyncUtilTimeout: 20_000 });

/** Renders the whole app on `services`. Unmounting and rendering again is a restart. */
export async function renderApp(services, sessions = new SessionCache(services)) {
  const result = render(<App services={services} sessions={sessions} />);
  await act(async () => {});
  return result;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it stays pending while a confirmation is open.
  await act(async () => void fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
