export type PhotoPick = { status: "picked"; uris: string[] } | { status: "cancelled" | "denied" };

export type Photos = {
  pickPhotos(): Promise<PhotoPick>;
  /** The result of a pick during which Android destroyed the app's activity. */
  takeInterruptedPick(): Promise<PhotoPick>;
  /** Writes an upright JPEG without metadata, shrunk to fit `maxEdge` pixels but never enlarged. */
  encodeJpeg(uri: string, maxEdge: number): Promise<{ uri: string; width: number; height: number }>;
};
