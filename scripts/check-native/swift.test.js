const swift = require("@ast-grep/lang-swift");
const { parse, registerDynamicLanguage } = require("@ast-grep/napi");
const { mapValues } = require("es-toolkit");
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { test } = require("node:test");
const tsx = require("tsx/cjs/api");

const { expo: appConfig } = require("../../app.json");

const { PROJECT_ROOT } = require("./expo-cli");

const { widgetSnapshotSchema } = tsx.require("../../src/lib/widgets/snapshot.ts", module.filename);

const TARGET_DIRECTORY = path.join(PROJECT_ROOT, "targets/widgets");
const SWIFT_TYPE_BY_ZOD_TYPE = {
  boolean: "Bool",
  enum: "String",
  number: "Double",
  string: "String",
};

registerDynamicLanguage({ swift });

function parseSwiftFile(name) {
  return parse("swift", fs.readFileSync(path.join(TARGET_DIRECTORY, name), "utf8")).root();
}

/** The parser recovers with an ERROR node, or with an empty node in place of a missing token. */
function listErrorLines(node) {
  const isError = node.kind() === "ERROR" || node.text() === "";
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

function describeSwiftType(typeName, root) {
  if (typeName.endsWith("?")) return { optional: describeSwiftType(typeName.slice(0, -1), root) };
  if (typeName.startsWith("[")) return [describeSwiftType(typeName.slice(1, -1), root)];

  const declaration = root.find({
    rule: { kind: "class_declaration", regex: `^struct ${typeName}: Decodable` },
  });
  if (!declaration) return typeName;
  return Object.fromEntries(
    declaration.findAll({ rule: { kind: "property_declaration" } }).map((property) => {
      const [, name, propertyType] = property.text().match(/^let (\w+): (.+)$/);
      return [name, describeSwiftType(propertyType, root)];
    }),
  );
}

function describeSchema(schema) {
  switch (schema.type) {
    case "nullable":
      return { optional: describeSchema(schema.unwrap()) };
    case "array":
      return [describeSchema(schema.element)];
    case "object":
      return mapValues(schema.shape, describeSchema);
    case "pipe":
      return describeSchema(schema.in);
    default:
      return SWIFT_TYPE_BY_ZOD_TYPE[schema.type];
  }
}

for (const name of fs.readdirSync(TARGET_DIRECTORY).filter((file) => file.endsWith(".swift"))) {
  test(`${name} has no syntax errors`, () => {
    assert.deepEqual(listErrorLines(parseSwiftFile(name)), []);
  });
}

for (const source of ["struct Row { let title: String", "let = 1", "draw(1, 2"]) {
  test(`the syntax check rejects "${source}"`, () => {
    assert.notDeepEqual(listErrorLines(parse("swift", source).root()), []);
  });
}

test("the Decodable structures have the snapshot's keys and types", () => {
  assert.deepEqual(
    describeSwiftType("Snapshot", parseSwiftFile("Snapshot.swift")),
    describeSchema(widgetSnapshotSchema),
  );
});

test("the widgets use the app's group, storage key and scheme", () => {
  const adapter = fs.readFileSync(
    path.join(PROJECT_ROOT, "src/device/widgets/ios-widgets.ts"),
    "utf8",
  );
  const literals = parseSwiftFile("Snapshot.swift").findAll({ rule: { kind: "line_str_text" } });

  assert.deepEqual(
    literals.map((literal) => literal.text()),
    [
      adapter.match(/APP_GROUP = "(.+)"/)[1],
      adapter.match(/STORAGE_KEY = "(.+)"/)[1],
      `${appConfig.scheme}://`,
    ],
  );
});
