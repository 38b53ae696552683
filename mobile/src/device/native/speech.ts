import { Platform } from 'react-native';
import { type VoiceError, VoiceErrorCode, VoiceEvent, VoiceKit, VoiceMode } from 'react-native-voicekit';
import type { ListenOptions, Speech, SpeechResult } from '../speech';

const FIRST_WORD_MS = 8_000;

// Android reports silence as a time-out, or as the library's own failed attempt to start again.
const meansSilence = ({ code, message }: VoiceError): boolean =>
  code === VoiceErrorCode.INVALID_STATE || message.includes('No speech input');

/** The phrase is the last partial result: on iOS the final one comes only after listening has stopped. */
const listen = ({ signal, onPartial }: ListenOptions): Promise<SpeechResult> =>
  new Promise((resolve) => {
    if (signal.aborted) return resolve({ kind: 'cancelled' });
    let text = '';
    const heard = (): SpeechResult => (text ? { kind: 'heard', text } : { kind: 'nothing' });
    const onWords = (words: string): void => onPartial((text = words.trim()));
    const onListening = (listening: boolean): void => (listening ? undefined : finish(heard()));
    const onError = (error: VoiceError): void =>
      finish(text || meansSilence(error) ? heard() : { kind: 'failed' });
    const onAbort = (): void => finish({ kind: 'cancelled' });
    const patience = setTimeout(() => text || finish({ kind: 'nothing' }), FIRST_WORD_MS);

    function finish(result: SpeechResult): void {
      clearTimeout(patience);
      VoiceKit.removeListener(VoiceEvent.PartialResult, onWords);
      VoiceKit.removeListener(VoiceEvent.ListeningStateChange, onListening);
      VoiceKit.removeListener(VoiceEvent.Error, onError);
      signal.removeEventListener('abort', onAbort);
      const settle = (): void => resolve(result);
      VoiceKit.stopListening().then(settle, settle);
    }

    VoiceKit.addListener(VoiceEvent.PartialResult, onWords);
    VoiceKit.addListener(VoiceEvent.ListeningStateChange, onListening);
    VoiceKit.addListener(VoiceEvent.Error, onError);
    signal.addEventListener('abort', onAbort);
    // Single mode would stop as the voice does, and lose the words still on their way over a slow link.
    VoiceKit.startListening({
      locale: 'fa-IR',
      mode: VoiceMode.ContinuousAndStop,
      silenceTimeoutMs: 1500,
    }).catch(() => finish({ kind: 'failed' }));
  });

export const speech: Speech = {
  async isAvailable() {
    if (!(await VoiceKit.isAvailable())) return false;
    // Android lists only the languages that it can recognise offline.
    if (Platform.OS === 'android') return true;
    return (await VoiceKit.getSupportedLocales()).some((locale) => /^fa([-_]|$)/.test(locale));
  },
  listen,
};
