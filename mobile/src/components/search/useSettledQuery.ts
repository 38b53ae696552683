import { useEffect, useState } from 'react';

const PAUSE_MS = 250;
/** A word of one or two letters is seldom finished, and searching for it would flash "nothing found". */
const SHORT_WORD_PAUSE_MS = 900;

/** What to send to the server for the text being typed: it follows once the typing pauses, or at once if `final`. */
export function useSettledQuery(text: string, final = false): string {
  const wanted = text.trim();
  const [settled, setSettled] = useState(wanted);
  const atOnce = final || wanted === '';
  if (atOnce && settled !== wanted) setSettled(wanted);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettled(wanted),
      /(^|\s)\S{1,2}$/.test(text) ? SHORT_WORD_PAUSE_MS : PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [text, wanted]);
  return settled;
}
