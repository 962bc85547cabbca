const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
} = require('expo/config-plugins');

/** expo-speech shuts its engine down with the activity, and never starts another. */
const HANDLED_CONFIG_CHANGES = ['fontScale', 'density'];

const ON_CREATE_SOURCE = `    // Phones stay in portrait. The manifest's screenOrientation would lock tablets too.
    if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }
    // Android repeats the intent that started the task. expo-sharing ignores one without a type.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (isFromHistory || savedInstanceState != null)) {
      intent.setType(null)
    }`;

function withConfigChanges(config) {
  return withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const names = [...attributes['android:configChanges'].split('|'), ...HANDLED_CONFIG_CHANGES];
    attributes['android:configChanges'] = [...new Set(names)].join('|');
    return mod;
  });
}

function withOnCreateSource(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: ON_CREATE_SOURCE,
      tag: 'inkfold-on-create',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
}

module.exports = function withAndroidActivity(config) {
  return withOnCreateSource(withConfigChanges(config));
};
