const createWatchConfig = require('../watch/expo-target.config');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => {
  const { displayName, deploymentTarget, colors, entitlements } = createWatchConfig(config);
  return {
    type: 'watch-widget',
    name: 'GoldenHourComplication',
    bundleIdentifier: '.watch.widget',
    displayName,
    deploymentTarget,
    colors: { ...colors, $widgetBackground: config.backgroundColor },
    entitlements,
  };
};
