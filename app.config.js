const { version } = require('./package.json');

module.exports = {
  name: 'Movie Notes',
  slug: 'movie-notes',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
};
