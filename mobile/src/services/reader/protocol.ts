/** What the app and the reader's page (mobile/reader) say to each other, as JSON strings. */

export type MessageToPage =
  | { type: 'open'; size: number; page: number }
  | { type: 'bytes'; id: number; base64: string }
  | { type: 'goTo'; page: number }
  | { type: 'zoom'; factor: number };

/** `outdated`: the phone's web view cannot run pdf.js. */
export type PageFailure = 'damaged' | 'locked' | 'outdated';

export type MessageFromPage =
  | { type: 'ready' }
  | { type: 'read'; id: number; position: number; length: number }
  | { type: 'view'; page: number; pages: number; canZoomIn: boolean; canZoomOut: boolean; drawn: boolean }
  | { type: 'failed'; reason: PageFailure };
