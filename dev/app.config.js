module.exports = {
  name: 'Tabard',
  slug: 'tabard',
  scheme: 'tabard',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en-GB', favicon: '../assets/favicon.png' },
};
