// Node, Jest and ESLint agree on no way to import JSON from an ES module.
exports.states = require('us-atlas/states-10m.json');
exports.counties = require('us-atlas/counties-10m.json');
