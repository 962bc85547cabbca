import * as Linking from 'expo-linking';

import type { LinkSource } from '../Services';

export const linkSource: LinkSource = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
