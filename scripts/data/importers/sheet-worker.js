const { parentPort, workerData } = require("node:worker_threads");

const { readSheet } = require("read-excel-file/node");

readSheet(workerData).then((rows) =>
  parentPort.postMessage(JSON.stringify(rows)),
);
