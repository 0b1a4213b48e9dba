const path = require('node:path');

// A sound becomes its name, which is what the simulated speaker notes down.
exports.process = (_source, file) => ({
  code: `module.exports = ${JSON.stringify(path.basename(file, '.wav'))};`,
});
