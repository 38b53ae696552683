import type { Speech } from '../../../mobile/src/device';
import type { Phone } from './phone';

const SPEAKING_MS = 900;

export const createSpeech = (phone: Phone): Speech => ({
  isAvailable: async () => phone.speechAvailable,
  listen: ({ signal, onPartial }) =>
    new Promise((resolve) => {
      if (phone.permissions.microphone !== 'granted') return resolve({ kind: 'failed' });
      if (signal.aborted) return resolve({ kind: 'cancelled' });
      signal.addEventListener('abort', () => resolve({ kind: 'cancelled' }));
      const text = phone.hears;
      if (text === null) return;
      if (text) onPartial(text.replace(/ .*/, ''));
      setTimeout(() => resolve(text ? { kind: 'heard', text } : { kind: 'nothing' }), SPEAKING_MS);
    }),
});
