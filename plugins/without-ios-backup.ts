import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
} from "expo/config-plugins";

// expo-sqlite and MMKV keep their files in these folders of Documents, which iOS backs up by default.
const EXCLUDE_FOLDERS = `    for name in ["SQLite", "mmkv"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        try folder.setResourceValues(values)
      } catch {
        NSLog("Could not exclude %@ from backup: %@", name, error.localizedDescription)
      }
    }`;

/** Marks the database and the settings as excluded from backups, at each launch. No Expo API does this. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws if the anchor is gone, so a new template cannot drop this unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      tag: "without-ios-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

export default withoutIosBackup;
