export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameLength: 200,
  textLength: 4000,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  photoEdgePx: 2000,
  portraitEdgePx: 512,
  planEdgePx: 4000,
  pdfBytes: 25 * MEGABYTE,
  staffListBytes: 5 * MEGABYTE,
  staffListRows: 20_000,
  shiftsPerSave: 5000,
  headcount: 100_000,
  listedAlerts: 50,
};
