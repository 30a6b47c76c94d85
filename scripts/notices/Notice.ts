export interface Notice {
  name: string;
  /** Null when the native build resolves the version. */
  version: string | null;
  /** An SPDX expression. */
  license: string;
  text: string;
}
