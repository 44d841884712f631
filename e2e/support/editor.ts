export function getEditor(page) {
  return page.locator("iframe:visible").contentFrame().locator(".ProseMirror");
}

export async function typeInEditor(page, text) {
  await getEditor(page).click();
  await page.keyboard.type(text);
}

export async function createPng(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement("canvas"), size).toDataURL(),
    { width, height },
  );
  return {
    name: "photo.png",
    mimeType: "image/png",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  };
}

export async function insertImages(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Insert image" }).click();
  await (await chooser).setFiles(files);
}
