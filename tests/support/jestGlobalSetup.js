const { startApiProcess } = require('./startApiProcess');

module.exports = async () => {
  globalThis.stopApiProcess = await startApiProcess();
};
