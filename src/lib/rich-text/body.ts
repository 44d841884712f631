import { createTextSchema } from "../validation/fields";

export const MAX_BODY_HTML_LENGTH = 5_000_000;

export const bodyHtmlSchema = createTextSchema(MAX_BODY_HTML_LENGTH);
