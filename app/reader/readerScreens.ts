import { ReaderScreen } from './ReaderScreen';
import { MyPaperScreen } from './MyPaperScreen';

export const readerScreens = { Reader: ReaderScreen, MyPaper: MyPaperScreen };
