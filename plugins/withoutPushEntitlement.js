const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications always adds; the reminder is local.
 * Mods run in reverse order, so app.json lists this plugin first.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

module.exports = withoutPushEntitlement;
