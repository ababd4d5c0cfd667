import type { Generated } from 'kysely';

export type NotificationTables = {
  notifications: {
    id: Generated<string>;
    userId: string;
    category: 'alert' | 'campaign' | 'filing' | 'system';
    title: string;
    body: string;
    /** A link path of the app, such as `/alerts/<id>`. */
    targetRoute: string | null;
    read: Generated<boolean>;
    createdAt: Generated<string>;
  };
};
