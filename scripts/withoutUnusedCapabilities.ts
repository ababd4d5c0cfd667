// An Expo config plugin that removes what the libraries and the project template declare by default.
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** expo-notifications requests remote push, but Plenum's notifications are local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds the mode `fetch`, but expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

/** Android would mirror the English layout on a phone set to a right-to-left language. */
const withoutRightToLeftLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withPlugins(config, [withoutRemotePush, withoutBackgroundFetch, withoutRightToLeftLayout]);

export default withoutUnusedCapabilities;
