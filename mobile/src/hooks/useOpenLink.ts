import { createContext, useContext } from 'react';

export type OpenLink = (link: string) => void;

export const OpenLinkContext = createContext<OpenLink>(() => undefined);

/** Opens a `pargar://` link inside the app, as a tap on its notification would. */
export const useOpenLink = (): OpenLink => useContext(OpenLinkContext);
