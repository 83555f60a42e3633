export type NotificationAccess = 'unasked' | 'denied' | 'granted';

export interface Alert {
  id: string;
  title: string;
  body: string;
  opens: Destination;
}

/** Where a tap leads, and the inbox entry that it marks as read. */
export type Destination = { link: string | null; id?: string };

interface TimedAlert extends Alert {
  /** Milliseconds from now. */
  delay: number;
}

/** The system's own notifications. All of them are local: no push service is involved. */
export interface Tray {
  /** Whether the system lets the app ask for permission without a tap. */
  mayAskUnprompted: boolean;
  access(): Promise<NotificationAccess>;
  ask(): Promise<unknown>;
  /** Has the system check the inbox from time to time while the app is closed. */
  startChecking(): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Replaces whatever was scheduled under this name. */
  schedule(group: 'reminders' | 'arrival', alerts: TimedAlert[]): Promise<void>;
  /** Returns the function that stops listening. */
  onTap(open: (destination: Destination) => void): () => void;
  /** Stops the checks, and removes all that is shown or scheduled. */
  clear(): Promise<void>;
}
