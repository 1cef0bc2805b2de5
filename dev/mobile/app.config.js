const appConfig = require('@alight/mobile/app.json');

// Paths in app.json are relative to the app's own directory.
const { expo } = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../../apps/mobile/'));

module.exports = { ...expo, platforms: [...expo.platforms, 'web'] };
