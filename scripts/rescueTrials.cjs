// Bundles the long run of rescue trials with the app's own code, and runs it.
const { bundleForNode } = require('../tests/support/bundleForNode');

require(bundleForNode('bench/rescue.js'));
