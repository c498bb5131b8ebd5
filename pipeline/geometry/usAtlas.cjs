// Node, Jest and ESLint agree on no way to import JSON from an ES module.
module.exports = require('us-atlas/states-10m.json');
