export type PermissionName = 'microphone' | 'photos' | 'notifications';

/** `undecided` can still be asked for. Explain `denied`, and offer the phone's settings. */
export type PermissionState = 'granted' | 'undecided' | 'denied';

export interface Permissions {
  /** Shows nothing to the user. Android tells of a refusal only on `request`. */
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the system's question if it is still open. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
