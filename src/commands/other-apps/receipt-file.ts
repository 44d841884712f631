import { readTextFile, writeTextFile } from "@/db/files";
import { type ImportReceipt, importReceiptSchema } from "@/lib/import/receipt";
import type { Ports } from "@/ports";

const RECEIPT_FILE = { directory: "state", name: "import-receipt.json" } as const;

export function writeImportReceipt({ files }: Ports, receipt: ImportReceipt): Promise<void> {
  return writeTextFile(files, RECEIPT_FILE, JSON.stringify(receipt));
}

/** Resolves to null if there is no import to undo. */
export async function readImportReceipt({ files }: Ports): Promise<ImportReceipt | null> {
  const text = await readTextFile(files, RECEIPT_FILE);
  return text === null ? null : importReceiptSchema.parse(JSON.parse(text));
}

export function removeImportReceipt({ files }: Ports): Promise<void> {
  return files.remove(RECEIPT_FILE);
}
