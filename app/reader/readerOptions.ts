/** Only a swipe from the edge goes back, because a swipe anywhere else turns the page. */
export const READER_OPTIONS = { fullScreenGestureEnabled: false };
