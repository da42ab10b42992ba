// Jest compiles App and Data from here; Metro reads App/babel.config.js.
module.exports = require('./App/babel.config');
