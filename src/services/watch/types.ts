export interface WatchEvents {
  /** A report, as text. It may be late, or a repeat. */
  onReport(text: string): void;
  onPairingChange(): void;
  onSendFailure(): void;
}
