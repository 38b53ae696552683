export type SpeechResult =
  { kind: 'heard'; text: string } | { kind: 'nothing' } | { kind: 'cancelled' } | { kind: 'failed' };

export interface ListenOptions {
  signal: AbortSignal;
  /** The words so far, while the user is still speaking. */
  onPartial: (text: string) => void;
}

export interface Speech {
  /** Whether the phone can recognise Persian at all, whatever the permission. */
  isAvailable(): Promise<boolean>;
  /** Listens for one phrase, and never rejects. Get the microphone permission first. */
  listen(options: ListenOptions): Promise<SpeechResult>;
}
