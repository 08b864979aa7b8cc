const path = require('node:path');
const { getConfig } = require('expo/config');

// Native settings belong to the root project, from which the dev client is built.
const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle, web } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { ...web, favicon: path.join('..', web.favicon) },
};
