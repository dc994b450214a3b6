module.exports = (api) => {
  api.cache(true);

  // The preset adds the worklets plugin that Reanimated needs.
  return { presets: ["babel-preset-expo"] };
};
