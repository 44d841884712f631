module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["@lingui/babel-plugin-lingui-macro", ["inline-import", { extensions: [".sql"] }]],
  // Reading each dependency's own source map slows every cold build and test run.
  inputSourceMap: false,
  // Jest loads CommonJS and cannot run `import()`.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
