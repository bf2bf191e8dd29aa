export type TerrainProvider = {
  /** In the form that `terrainHorizonSchema` describes. */
  attribution: string;
  /** Returns the Terrarium PNG of the tile "z/x/y". Rejects with an `UpstreamError`. */
  fetchTile: (tileId: string) => Promise<Buffer>;
};
