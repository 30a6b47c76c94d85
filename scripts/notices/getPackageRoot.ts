const INNERMOST_PACKAGE = /^.*node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/;

/** Returns the directory of the installed package that contains filePath, or null if none does. */
export function getPackageRoot(filePath: string): string | null {
  return INNERMOST_PACKAGE.exec(filePath)?.[0] ?? null;
}
