import { WritePostScreen } from './WritePostScreen';

export const newsroomScreens = { WritePost: WritePostScreen };
