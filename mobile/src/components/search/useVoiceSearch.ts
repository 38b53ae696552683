import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useDevice } from '../../device';
import { usePermission } from '../../hooks/usePermission';
import { useScreenFocused } from '../common';

type VoiceState = 'idle' | 'listening' | 'nothing' | 'failed';

export interface VoiceSearch {
  available: boolean;
  denied: boolean;
  /** The user tried to speak, and the permission is still denied. */
  needsHint: boolean;
  state: VoiceState;
  /** The words so far. */
  partial: string;
  start(): void;
  stop(): void;
}

export function useVoiceSearch(onHeard: (text: string) => void): VoiceSearch {
  const { speech } = useDevice();
  const { denied, request } = usePermission('microphone');
  const focused = useScreenFocused();
  const [available, setAvailable] = useState(false);
  const [refused, setRefused] = useState(false);
  const [state, setState] = useState<VoiceState>('idle');
  const [partial, setPartial] = useState('');
  const hear = useEffectEvent(onHeard);
  if (!focused && state !== 'idle') setState('idle');

  useEffect(() => {
    speech.isAvailable().then(setAvailable, () => setAvailable(false));
  }, [speech]);

  // The microphone is open only while this state shows on a screen in front.
  useEffect(() => {
    if (state !== 'listening') return;
    const session = new AbortController();
    const watching = AppState.addEventListener('change', (app) => app === 'background' && setState('idle'));
    void speech.listen({ signal: session.signal, onPartial: setPartial }).then((result) => {
      if (session.signal.aborted) return;
      if (result.kind === 'heard') hear(result.text);
      setState(result.kind === 'nothing' || result.kind === 'failed' ? result.kind : 'idle');
    });
    return () => {
      session.abort();
      watching.remove();
    };
  }, [state, speech]);

  async function start(): Promise<void> {
    const granted = await request();
    setRefused(!granted);
    setPartial('');
    setState(granted ? 'listening' : 'idle');
    if (granted) Keyboard.dismiss();
  }

  function stop(): void {
    setRefused(false);
    setState('idle');
  }

  return { available, denied, needsHint: refused && denied, state, partial, start: () => void start(), stop };
}
