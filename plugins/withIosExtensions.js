const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const SHARE_TARGET_NAME = 'expo-sharing-extension';
const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function findTarget(project, targetName) {
  const entry = IOSConfig.Target.getNativeTargets(project).find(
    ([, { name }]) => IOSConfig.XcodeUtils.unquote(name) === targetName,
  );
  if (!entry) throw new Error(`The Xcode project has no target ${targetName}`);
  return entry;
}

/** Returns the target's resources phase. It adds one to the widget's target, which has none. */
function getResourcesPhase(project, targetName) {
  const [targetId, { buildPhases }] = findTarget(project, targetName);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  return (
    buildPhases.map(({ value }) => phases[value]).find(Boolean) ??
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId).buildPhase
  );
}

/** Apple requires a manifest in each bundle that uses a required-reason API. Neither library has one. */
function addPrivacyManifest(project, iosDirectory, targetName) {
  fs.copyFileSync(
    require.resolve(`./privacy-manifests/${targetName}.xcprivacy`),
    path.join(iosDirectory, targetName, MANIFEST_NAME),
  );
  const phase = getResourcesPhase(project, targetName);
  const comment = `${MANIFEST_NAME} in Resources`;
  if (phase.files.some((file) => file.comment === comment)) return;

  // `addResourceFileToGroup` finds a phase by its name, and would choose the app's for both targets.
  const file = {
    uuid: project.generateUuid(),
    fileRef: project.generateUuid(),
    basename: MANIFEST_NAME,
    path: MANIFEST_NAME,
    group: 'Resources',
    sourceTree: '"<group>"',
    lastKnownFileType: 'text.xml',
    explicitFileType: 'text.xml',
    fileEncoding: 4,
    includeInIndex: 0,
  };
  project.addToPbxFileReferenceSection(file);
  project.addToPbxBuildFileSection(file);
  project.pbxGroupByName(targetName).children.push({ value: file.fileRef, comment: MANIFEST_NAME });
  phase.files.push({ value: file.uuid, comment });
}

/** By default, the share sheet lists the extension under its target's name. */
function setShareDisplayName(iosDirectory, displayName) {
  const plistPath = path.join(iosDirectory, SHARE_TARGET_NAME, 'Info.plist');
  const plist = fs.readFileSync(plistPath, 'utf8');
  const pattern = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
  fs.writeFileSync(plistPath, plist.replace(pattern, `$1${displayName}`));
}

/** List it before expo-sharing and expo-widgets: mods run in reverse order, and it needs their targets. */
module.exports = function withIosExtensions(config) {
  return withXcodeProject(config, (mod) => {
    const iosDirectory = mod.modRequest.platformProjectRoot;
    for (const targetName of [SHARE_TARGET_NAME, WIDGET_TARGET_NAME]) {
      addPrivacyManifest(mod.modResults, iosDirectory, targetName);
    }
    setShareDisplayName(iosDirectory, config.name);
    return mod;
  });
};
