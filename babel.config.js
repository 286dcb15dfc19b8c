// Read by Jest only. Metro compiles `import()` itself; Jest needs it turned into `require`.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
