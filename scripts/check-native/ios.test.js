const { default: plist } = require("@expo/plist");
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, describe, test } = require("node:test");

const { APPLE_TEAM_ID, prebuildProject } = require("./expo-cli");

const ENTITLEMENTS = { "com.apple.security.application-groups": ["group.app.dolistdiary"] };

describe("the iOS project", () => {
  let projectDirectory;
  let info;

  const readText = (name) => fs.readFileSync(path.join(projectDirectory, name), "utf8");
  // The parser's objects have no prototype, which strict comparison rejects.
  const readPlist = (name) => structuredClone(plist.parse(readText(name)));
  const readAsset = (name) =>
    JSON.parse(readText(`DoListDiary/Images.xcassets/${name}/Contents.json`));

  function listBuildSettings(name) {
    const project = readText("DoListDiary.xcodeproj/project.pbxproj");
    const matches = [...project.matchAll(new RegExp(`\\b${name} = "?([^";]+)`, "g"))];
    return [...new Set(matches.map(([, value]) => value))].sort();
  }

  before(async () => {
    projectDirectory = await prebuildProject("ios");
    info = readPlist("DoListDiary/Info.plist");
  });

  test("has the app's name", () => {
    assert.equal(info.CFBundleDisplayName, "Do List Diary");
  });

  test("opens dolistdiary links", () => {
    assert.equal(info.CFBundleURLTypes[0].CFBundleURLSchemes[0], "dolistdiary");
  });

  test("has usage descriptions for Face ID and photos only", () => {
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));

    assert.deepEqual(Object.fromEntries(descriptions), {
      NSFaceIDUsageDescription: "Do List Diary uses Face ID to unlock your diary.",
      NSPhotoLibraryUsageDescription:
        "Do List Diary adds the photos you choose to your notes and diary entries.",
    });
  });

  test("entitles the app to its group, and not to push", () => {
    assert.deepEqual(readPlist("DoListDiary/DoListDiary.entitlements"), ENTITLEMENTS);
  });

  test("entitles the widgets to the same group", () => {
    const fileName = listBuildSettings("CODE_SIGN_ENTITLEMENTS").find((name) =>
      name.includes("Widgets"),
    );

    assert.deepEqual(readPlist(fileName), ENTITLEMENTS);
  });

  test("runs in the background only for the refill task", () => {
    // expo-task-manager always adds "fetch".
    assert.deepEqual(info.UIBackgroundModes, ["fetch", "processing"]);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("has shortcuts to a new task, note and entry", () => {
    assert.deepEqual(
      info.UIApplicationShortcutItems.map((item) => item.UIApplicationShortcutItemUserInfo.path),
      ["/task/new", "/note/new", "/entry/new"],
    );
  });

  test("opens the shortcut that launches the app as a link", () => {
    assert.match(
      readText("DoListDiary/AppDelegate.swift"),
      /performActionFor shortcutItem[^}]+URL\(string: "dolistdiary:\/\/" \+ path\)/,
    );
  });

  test("uses the scene life cycle, which the iOS 27 SDK requires", () => {
    const { UISceneConfigurations: configurationsByRole } = info.UIApplicationSceneManifest;
    const [configuration] = configurationsByRole.UIWindowSceneSessionRoleApplication;

    assert.equal(configuration.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
  });

  test("has an icon and a dark splash screen", () => {
    assert.equal(readAsset("AppIcon.appiconset").images[0].filename, "App-Icon-1024x1024@1x.png");
    assert.equal(readAsset("SplashScreenLogo.imageset").images.at(-1).appearances[0].value, "dark");
  });

  test("builds the app and the widgets for one team and one iOS version", () => {
    assert.deepEqual(listBuildSettings("PRODUCT_BUNDLE_IDENTIFIER"), [
      "app.dolistdiary",
      "app.dolistdiary.widgets",
    ]);
    assert.deepEqual(listBuildSettings("DEVELOPMENT_TEAM"), [APPLE_TEAM_ID]);
    assert.deepEqual(listBuildSettings("IPHONEOS_DEPLOYMENT_TARGET"), ["16.4"]);
  });
});
