#!/usr/bin/env node
const {existsSync} = require('node:fs');
const {join} = require('node:path');

const start = async () => {
  // A checkout builds what has changed; a package ships `dist` ready made.
  if (existsSync(join(__dirname, 'build.js'))) {
    await require('./build').buildFor(process.argv[2]);
  }
  await require('../dist/cli').run(process.argv.slice(2));
};

start().catch(error => {
  console.error(`camera-survey: ${error.message}`);
  process.exitCode = 1;
});
