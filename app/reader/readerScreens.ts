import { MyPaperScreen } from './MyPaperScreen';
import { READER_OPTIONS } from './readerOptions';
import { ReaderScreen } from './ReaderScreen';

export const readerScreens = {
  Reader: { screen: ReaderScreen, options: READER_OPTIONS },
  MyPaper: { screen: MyPaperScreen, options: READER_OPTIONS },
};
