import { readdirSync } from "node:fs";

/** The path of every route file, with `values` in place of its parameters. */
export function listRoutePaths(values) {
  return readdirSync("src/app", { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
    .map((file) => `/${file.replaceAll("\\", "/").replace(/\(tabs\)\/|(index)?\.tsx$/g, "")}`)
    .map((path) => path.replace(/\[(\w+)\]/, (_match, name) => values[name]));
}
