/** Replaces the child of `parent` that has the same `android:name`, as prebuild can run twice. */
function setManifestElement(parent, tagName, attributes) {
  const otherElements = (parent[tagName] ?? []).filter(
    (element) => element.$["android:name"] !== attributes["android:name"],
  );
  parent[tagName] = [...otherElements, { $: attributes }];
}

module.exports = { setManifestElement };
