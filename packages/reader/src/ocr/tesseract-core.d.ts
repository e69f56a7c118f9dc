// The little of Tesseract's WebAssembly build that the reader calls.
declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface TessBaseAPI {
    /** 0 on success. */
    Init(folder: string, language: string, engine: number): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads the file `/input`. */
    SetImageFile(orientation: number, angle: number): number;
    GetTSVText(page: number): string;
    GetUTF8Text(): string;
    Clear(): void;
  }

  export default function TesseractCore(options: {
    wasmBinary: Uint8Array;
    print(message: string): void;
    printErr(message: string): void;
  }): Promise<{
    TessBaseAPI: new () => TessBaseAPI;
    FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
  }>;
}
