const path = require('node:path');

const { version } = require('../package.json');

module.exports = {
  name: 'Tuppence',
  slug: 'tuppence-preview',
  version,
  platforms: ['web'],
  web: { favicon: path.join(__dirname, '../assets/icon.png') },
};
