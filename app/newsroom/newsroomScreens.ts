import { PostPreviewScreen } from './PostPreviewScreen';
import { WritePostScreen } from './WritePostScreen';

export const newsroomScreens = {
  WritePost: { screen: WritePostScreen, options: { animation: 'slide_from_bottom' } },
  PostPreview: PostPreviewScreen,
} as const;
