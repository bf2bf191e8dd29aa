const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets add it, but every notification of this app is local. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds it, but expo-background-task runs in the `processing` mode. */
function removeFetchMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/**
 * Removes the iOS capabilities that other plugins add and have no option for.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
