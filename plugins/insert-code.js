const { CodeGenerator } = require("expo/config-plugins");

/**
 * Inserts `code` above the first line of a Kotlin or Swift `file` that matches `anchor`, and throws
 * if none does. It replaces the block that has the same `tag`, as prebuild can run twice.
 */
function insertCode(file, { tag, anchor, code }) {
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: "//",
  }).contents;
}

module.exports = { insertCode };
