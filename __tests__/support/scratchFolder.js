const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Gives the whole run one temporary folder, which goes when Jest ends. */
module.exports = () => {
  const folder = mkdtempSync(join(tmpdir(), 'spoonmark-tests-'));
  process.env.TMPDIR = folder;
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
};
