import { CartoonScreen } from './CartoonScreen';

export const cartoonScreens = {
  Cartoon: { screen: CartoonScreen, options: { animation: 'slide_from_bottom' } },
} as const;
