import type { Notification } from './contract/notifications';

/** How a notification travels from the server to a phone. A push vendor would plug in here. */
interface NotificationGateway {
  register(userId: string): Promise<void>;
  send(
    userId: string,
    type: string,
    tripId: string | null,
    title: string,
    body: string,
  ): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: (notification: Notification) => void): () => void;
}

/** The server's end. */
export type NotificationSender = Pick<NotificationGateway, 'send'>;

/** The app's end. */
export type NotificationReceiver = Omit<NotificationGateway, 'send'>;
