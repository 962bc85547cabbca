import { MyPaperScreen } from './MyPaperScreen';
import { ReaderScreen } from './ReaderScreen';

/** Only a swipe from the edge goes back, because a swipe anywhere else turns the page. */
export const READER_OPTIONS = { fullScreenGestureEnabled: false };

export const readerScreens = {
  Reader: { screen: ReaderScreen, options: READER_OPTIONS },
  MyPaper: { screen: MyPaperScreen, options: READER_OPTIONS },
};
