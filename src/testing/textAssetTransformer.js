/** Makes a text asset's module export its path, which the fake `readAssetText` reads. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(filePath)};`,
  }),
};
