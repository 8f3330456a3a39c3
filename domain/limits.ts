export const limits = {
  devicesPerScan: 2048,
  pointsPerJob: 512,
  photosPerJob: 2000,
  noteLength: 20000,
  /** Names, models, serials and other one-line text. */
  lineLength: 200,
} as const;
