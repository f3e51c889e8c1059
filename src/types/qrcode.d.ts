// @types/qrcode would add Node's globals to the app, so the one function in use is declared here.
declare module 'qrcode' {
  export interface BitMatrix {
    size: number;
    /** 1 for a dark module, row by row. */
    data: Uint8Array;
  }

  export function create(text: string): { modules: BitMatrix };
}
