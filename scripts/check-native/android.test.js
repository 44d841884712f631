const { XML } = require("expo/config-plugins");
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const { packages } = require("../../package-lock.json");

const { prebuildProject, PROJECT_ROOT } = require("./expo-cli");

const DATABASE_PATHS = ["SQLite/do-list-diary.db", "SQLite/do-list-diary.db-wal"];
const DATA_DOMAINS = ["file", "database", "sharedpref"];

const getName = (element) => element.$["android:name"];
const findByName = (elements, name) => elements.find((element) => getName(element) === name);
const listAttributes = (elements) => elements.map((element) => ({ ...element.$ }));

/** The permissions that Gradle merges in from npm packages. Maven libraries are not visible here. */
async function listLibraryPermissions() {
  const manifestPaths = Object.keys(packages)
    .filter((directory) => directory.startsWith("node_modules/"))
    .map((directory) => path.join(PROJECT_ROOT, directory, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
}

// Jest does not run React Compiler, so only a phone would show a missing directive.
test("every widget component opts out of React Compiler", () => {
  const directory = path.join(PROJECT_ROOT, "src/widgets");
  for (const name of fs.readdirSync(directory).filter((file) => file.endsWith(".tsx")))
    assert.match(fs.readFileSync(path.join(directory, name), "utf8"), /^"use no memo";$/m, name);
});

describe("the Android project", () => {
  let sourceDirectory;
  let manifest;
  let application;

  const readXml = (name) => XML.readXMLAsync({ path: path.join(sourceDirectory, name) });
  const readResource = (reference) => readXml(`main/res/${reference.slice(1)}.xml`);
  const readMetadata = (parent, name) =>
    readResource(findByName(parent["meta-data"], name).$["android:resource"]);

  function assertFileExists(name) {
    assert.ok(fs.existsSync(path.join(sourceDirectory, "main", name)), `${name} is missing.`);
  }

  before(async () => {
    sourceDirectory = path.join(await prebuildProject("android"), "app/src");
    ({ manifest } = await readXml("main/AndroidManifest.xml"));
    [application] = manifest.application;
  });

  test("has the app's name", async () => {
    const { resources } = await readXml("main/res/values/strings.xml");

    assert.equal(resources.string.find(({ $ }) => $.name === "app_name")._, "Do List Diary");
  });

  test("opens dolistdiary links", () => {
    const filters = findByName(application.activity, ".MainActivity")["intent-filter"];

    assert.deepEqual(listAttributes(filters.flatMap(({ data }) => data ?? [])), [
      { "android:scheme": "dolistdiary" },
    ]);
  });

  test("requests only the permissions that a release build uses", async () => {
    const release = await readXml("release/AndroidManifest.xml");
    const elements = [
      ...manifest["uses-permission"],
      ...release.manifest["uses-permission"],
      ...(await listLibraryPermissions()),
    ];
    const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
    const names = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));

    assert.deepEqual([...names].sort(), [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.DETECT_SCREEN_CAPTURE",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_EXACT_ALARM",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
  });

  test("requests SCHEDULE_EXACT_ALARM only before Android 13", () => {
    const permission = findByName(
      manifest["uses-permission"],
      "android.permission.SCHEDULE_EXACT_ALARM",
    );

    assert.equal(permission.$["android:maxSdkVersion"], "32");
  });

  test("has the icons, both splash images and the widgets' fonts", () => {
    assertFileExists("res/mipmap-xxxhdpi/ic_launcher_foreground.webp");
    assertFileExists("res/mipmap-xxxhdpi/ic_launcher_monochrome.webp");
    assertFileExists("res/drawable-xxxhdpi/notification_icon.png");
    assertFileExists("res/drawable-xxxhdpi/splashscreen_logo.png");
    assertFileExists("res/drawable-night-xxxhdpi/splashscreen_logo.png");
    assertFileExists("assets/fonts/Inter-Medium.ttf");
  });

  for (const widgetName of ["TodayTasks", "NextReminders"]) {
    test(`updates the ${widgetName} widget every 30 minutes`, async () => {
      const receiver = findByName(application.receiver, `.widget.${widgetName}`);
      const provider = await readMetadata(receiver, "android.appwidget.provider");

      assert.equal(provider["appwidget-provider"].$["android:updatePeriodMillis"], "1800000");
      assertFileExists(`java/app/dolistdiary/widget/${widgetName}.java`);
    });
  }

  describe("a restored MainActivity", () => {
    const readSource = () =>
      fs.readFileSync(
        path.join(sourceDirectory, "main/java/app/dolistdiary/MainActivity.kt"),
        "utf8",
      );

    test("stores a new link for the router to read", () => {
      assert.match(readSource(), /fun onNewIntent\(intent: Intent\) {\s+setIntent\(intent\)/);
    });

    test("clears its original link before React Native starts", () => {
      assert.match(readSource(), /fun onCreate\([^}]+intent\.data = null[^}]+super\.onCreate\(/);
    });
  });

  describe("launcher shortcuts", () => {
    let shortcuts;

    before(async () => {
      const activity = findByName(application.activity, ".MainActivity");
      shortcuts = (await readMetadata(activity, "android.app.shortcuts")).shortcuts.shortcut;
    });

    test("link to a new task, note and entry", () => {
      assert.deepEqual(
        shortcuts.map(({ intent }) => intent[0].$["android:data"]),
        ["dolistdiary:///task/new", "dolistdiary:///note/new", "dolistdiary:///entry/new"],
      );
    });

    test("refer to icons and an activity that exist", () => {
      for (const { $, intent } of shortcuts) {
        const className = intent[0].$["android:targetClass"];
        assert.ok(findByName(application.activity, className), `${className} is not declared.`);
        assertFileExists(`java/${className.replaceAll(".", "/")}.kt`);
        assertFileExists(`res/mipmap-anydpi-v26/${path.basename($["android:icon"])}.xml`);
      }
    });
  });

  describe("backup", () => {
    const databaseRules = DATABASE_PATHS.map((filePath) => ({ domain: "file", path: filePath }));
    const allDataRules = DATA_DOMAINS.map((domain) => ({ domain, path: "." }));

    async function readExtractionRules(sectionName) {
      const document = await readResource(application.$["android:dataExtractionRules"]);
      return document["data-extraction-rules"][sectionName][0];
    }

    test("is enabled", () => {
      assert.equal(application.$["android:allowBackup"], "true");
    });

    test("names the database file that the app opens", () => {
      const source = fs.readFileSync(
        path.join(PROJECT_ROOT, "src/device/sql-connection.ts"),
        "utf8",
      );

      assert.equal(`SQLite/${source.match(/DATABASE_NAME = "(.+)"/)[1]}`, DATABASE_PATHS[0]);
    });

    test("sends only the database to the cloud, and only when encrypted", async () => {
      const rules = await readExtractionRules("cloud-backup");

      assert.equal(rules.$.disableIfNoEncryptionCapabilities, "true");
      assert.deepEqual(listAttributes(rules.include), databaseRules);
    });

    test("transfers everything from phone to phone", async () => {
      const rules = await readExtractionRules("device-transfer");

      assert.deepEqual(listAttributes(rules.include), allDataRules);
    });

    test("has the same policy on Android 9 to 11", async () => {
      const document = await readXml("main/res/xml-v28/backup_rules.xml");

      assert.deepEqual(listAttributes(document["full-backup-content"].include), [
        ...databaseRules.map((rule) => ({ ...rule, requireFlags: "clientSideEncryption" })),
        ...allDataRules.map((rule) => ({ ...rule, requireFlags: "deviceToDeviceTransfer" })),
      ]);
    });

    test("excludes every domain before Android 9", async () => {
      const document = await readResource(application.$["android:fullBackupContent"]);
      const domains = document["full-backup-content"].exclude.map(({ $ }) => $.domain);

      assert.deepEqual(domains, ["root", ...DATA_DOMAINS, "external"]);
    });
  });
});
