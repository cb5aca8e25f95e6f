export interface WatchEvents {
  /** A report, as text. It may be late, or one that came before. */
  onReport(text: string): void;
  onPairingChange(): void;
  onSendFailure(): void;
}
