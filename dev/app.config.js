const { expo } = require('../app.json');

// The icons, permissions and plugins of app.json apply only to native builds, which use the root entry.
const { name, slug, version, scheme, userInterfaceStyle, platforms } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { output: 'single' },
};
