// For Jest, which runs the tests of both workspaces from this directory.
module.exports = require('./mobile/babel.config');
