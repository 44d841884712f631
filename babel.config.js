module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["@lingui/babel-plugin-lingui-macro", ["inline-import", { extensions: [".sql"] }]],
  // Jest loads CommonJS and cannot run `import()`.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
