const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Native settings come from the development build, which is made from the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
