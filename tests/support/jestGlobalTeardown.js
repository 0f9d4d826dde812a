module.exports = () => globalThis.stopApiProcess();
