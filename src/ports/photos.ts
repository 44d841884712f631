export type PhotoPick = { status: "picked"; uris: string[] } | { status: "cancelled" | "denied" };

export type Photos = {
  pickPhotos(): Promise<PhotoPick>;
  /** Writes an upright JPEG without metadata, shrunk to fit `maxEdge` pixels but never enlarged. */
  encodeJpeg(uri: string, maxEdge: number): Promise<{ uri: string; width: number; height: number }>;
};
