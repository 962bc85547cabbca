import { CartoonScreen } from './CartoonScreen';

export const cartoonScreens = { Cartoon: CartoonScreen };
