const { cpSync } = require('node:fs');
const path = require('node:path');
const { getConfig } = require('expo/config');

const root = path.resolve(__dirname, '..');

// Expo takes the page template only from inside its own project folder.
cpSync(path.join(root, 'public'), path.join(__dirname, 'public'), { recursive: true });

// Native settings belong to the root project, from which the dev client is built.
const { exp } = getConfig(root, { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle, web } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { ...web, favicon: path.join('..', web.favicon) },
};
