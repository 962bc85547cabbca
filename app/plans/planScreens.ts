import { PlansScreen } from './PlansScreen';
import { YearbookScreen } from './YearbookScreen';

export const planScreens = { Plans: PlansScreen, Yearbook: YearbookScreen };
