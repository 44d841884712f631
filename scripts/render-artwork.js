// Renders each SVG in assets/artwork.html to the PNG file that its `data-output` attribute names.
const { chromium } = require("@playwright/test");
const path = require("node:path");
const { pathToFileURL } = require("node:url");

const { getChromiumLaunchOptions } = require("./chromium");

const PROJECT_ROOT = path.join(__dirname, "..");

async function renderArtwork() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  await page.goto(pathToFileURL(path.join(PROJECT_ROOT, "assets/artwork.html")).href);
  for (const image of await page.locator("[data-output]").all()) {
    const outputPath = path.join(PROJECT_ROOT, await image.getAttribute("data-output"));
    await image.screenshot({ path: outputPath, type: "png", omitBackground: true });
  }
  await browser.close();
}

void renderArtwork();
