const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for the push entitlement, which local reminders do not need and a free Apple account cannot
 * sign. Plugins act last to first, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
