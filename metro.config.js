const fs = require("node:fs");
const path = require("node:path");

const summary = path.join(__dirname, "assets/data/reference.json");

if (!fs.existsSync(summary) || require(summary).madeUp) {
  throw new Error(
    "A release needs the real admission data. Run `npm run data` first; see docs/data.md.",
  );
}

module.exports = require("./metro.base")(__dirname);
