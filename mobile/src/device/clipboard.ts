export interface Clipboard {
  write(text: string): Promise<void>;
  /** Empty when the clipboard holds no text. */
  read(): Promise<string>;
}
