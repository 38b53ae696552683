export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** Where a successful reply's body goes. An existing file is replaced. */
  path: string;
  signal: AbortSignal;
  /** Bytes of this reply so far. iOS reports none for a Range request. */
  onProgress?: (bytes: number) => void;
}

export interface FileReply {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
}

/**
 * The app's own folder, which has no subfolders. A path is a file's name in it, never an absolute one:
 * iOS moves the folder on an update.
 */
export interface Files {
  /** Resolves for any HTTP status. Rejects when aborted, cut off or stalled for 20 s, or if the disk is full. */
  fetch(request: FileRequest): Promise<FileReply>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  readBase64(path: string, position: number, length: number): Promise<string>;
  /** Adds one small file to the end of another, which is created if missing. */
  append(source: string, target: string): Promise<void>;
  move(source: string, target: string): Promise<void>;
  /** A missing file is no error. */
  remove(path: string): Promise<void>;
  list(): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** False when no app on the phone takes this type. */
  openInAnotherApp(path: string, mimeType: string): Promise<boolean>;
}
