// The dev entry is its own Expo project. It shares the app's identity and adds the browser preview.
const { name, slug, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = { name, slug, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
