/** `handedOver` is a share sheet or a download, whose result the app never learns. */
export type SaveOutcome = 'saved' | 'handedOver' | 'cancelled';
