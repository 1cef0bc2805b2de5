const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need.
 * Mods run in the reverse order of `plugins`, so this plugin must be listed before that one.
 */
module.exports = function removePushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
