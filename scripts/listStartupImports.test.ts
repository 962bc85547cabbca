import { listStartupImports } from './listStartupImports';

const HEAVY_MODULE =
  /^(?:core\/src\/typesetting\/|@shopify\/react-native-skia|@cantoo\/pdf-lib|hyphen|ical\.js|papaparse)/;
/** The styles' names, fonts and colours, which the miniature papers and the widget show. */
const STYLE_MODULE = /\/(?:paperStyles|accentColors)\.ts$/;

it.each(['ios', 'android'])(
  'evaluates no typesetter, Skia, PDF, hyphenation or import library at start-up on %s',
  async (platform) => {
    const importerByPath = await listStartupImports('index.ts', platform);

    const heavyImports = [...importerByPath].filter(
      ([path]) => HEAVY_MODULE.test(path) && !STYLE_MODULE.test(path),
    );

    expect(heavyImports).toEqual([]);
  },
);

it('follows imports through the screens and into core', async () => {
  const importerByPath = await listStartupImports('index.ts', 'ios');

  expect([...importerByPath.keys()]).toEqual(
    expect.arrayContaining([
      'app/circles/CirclesScreen.tsx',
      'core/src/typesetting/paperStyles.ts',
    ]),
  );
});
