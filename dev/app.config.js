const { version } = require('../package.json');

module.exports = { name: 'Tuppence', slug: 'tuppence-preview', version, platforms: ['web'] };
