#!/usr/bin/env node
// With no arguments, serves the API and the web app. With any, runs an operator's command.
const entry = process.argv.length > 2 ? 'cli/main.js' : 'main.js';
await import(`../dist/services/api/src/${entry}`);
