const { existsSync } = require('node:fs');
const path = require('node:path');

const entryFile = path.join(__dirname, '../dist/main.js');
if (!existsSync(entryFile)) {
  console.error('dist/main.js is missing: run "npm run build", set DATABASE_URL and start again');
  process.exit(1);
}
require(entryFile);
