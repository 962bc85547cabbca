/** The bundled pictures of the sample issue and the welcome screen, by photo key. */
export const SAMPLE_PHOTOS: Record<string, number> = {
  birthday: require('../assets/sample/birthday.jpg'),
  cake: require('../assets/sample/cake.jpg'),
  cat: require('../assets/sample/cat.jpg'),
  crag: require('../assets/sample/crag.jpg'),
  lighthouse: require('../assets/sample/lighthouse.jpg'),
  sheep: require('../assets/sample/sheep.jpg'),
};
