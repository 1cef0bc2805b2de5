const appConfig = require('@alight/mobile/app.json');

// Asset paths in app.json are relative to the app's own directory.
const { expo } = JSON.parse(
  JSON.stringify(appConfig).replaceAll('./assets/', '../../apps/mobile/assets/'),
);

module.exports = { ...expo, platforms: [...expo.platforms, 'web'] };
