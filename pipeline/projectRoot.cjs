// Jest cannot run import.meta, and the command line may be started from any folder.
module.exports = require('node:path').join(__dirname, '..');
