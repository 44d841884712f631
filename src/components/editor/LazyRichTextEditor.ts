import { createLazyComponent } from "../lazy-component";

export const LazyRichTextEditor = createLazyComponent(() => import("./RichTextEditor"));
