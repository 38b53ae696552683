export interface Sharing {
  /** Opens the system's share sheet. Put any link in the text. Dismissing it is no error. */
  share(text: string): Promise<void>;
}
