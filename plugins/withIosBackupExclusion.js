const { withAppDelegate } = require('expo/config-plugins');

const FUNCTION_NAME = 'excludeDataDirectoryFromBackup';
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

function buildSwiftFunction(directoryName) {
  return `
private func ${FUNCTION_NAME}() {
  let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  var directory = documents.appendingPathComponent("${directoryName}", isDirectory: true)
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  do {
    try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
    try directory.setResourceValues(values)
  } catch {
    NSLog("Could not exclude %@ from backup: %@", directory.path, error.localizedDescription)
  }
}
`;
}

/** Keeps Documents/`directoryName` out of iCloud backups, for which expo-file-system has no API. */
module.exports = function withIosBackupExclusion(config, { directoryName }) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    if (modResults.contents.includes(FUNCTION_NAME)) return appDelegateConfig;
    if (!LAUNCH_METHOD_PATTERN.test(modResults.contents)) {
      throw new Error(`${modResults.path} has no Swift didFinishLaunchingWithOptions method`);
    }
    modResults.contents =
      modResults.contents.replace(LAUNCH_METHOD_PATTERN, `$&    ${FUNCTION_NAME}()\n\n`) +
      buildSwiftFunction(directoryName);
    return appDelegateConfig;
  });
};
