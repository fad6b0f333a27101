/** The releases that `recordRelease.ts` has recorded, each with the number of migrations it shipped. */
export const RELEASES = [
  { version: '0.1.0', migrationCount: 3 },
  { version: '0.2.0', migrationCount: 3 },
];
