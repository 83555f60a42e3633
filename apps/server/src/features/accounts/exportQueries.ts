import { eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { sessions } from '../../db/schema/accounts';
import {
  calendarFeeds,
  diaryExceptions,
  privateEntries,
  slots,
  weeklyHours,
} from '../../db/schema/availability';
import { invitationTries } from '../../db/schema/family';
import { notifications } from '../../db/schema/notifications';
import { savedPickups } from '../../db/schema/pickups';
import {
  applications,
  decisionReasons,
  decisions,
  providers,
  uploads,
  vehicles,
} from '../../db/schema/providers';
import { positions } from '../../db/schema/tracking';
import { trips, type TripRow } from '../../db/schema/trips';
import { involving } from '../trips/queries';

/** Each section of the download, as the column that says whose row it is. */
const SECTIONS: Record<string, PgColumn> = {
  sessions: sessions.accountId,
  savedPickups: savedPickups.userId,
  positions: positions.userId,
  notifications: notifications.userId,
  invitationTries: invitationTries.userId,
  calendarFeeds: calendarFeeds.userId,
  providerProfiles: providers.userId,
  vehicles: vehicles.providerId,
  applications: applications.providerId,
  decisions: decisions.providerId,
  decisionReasons: decisionReasons.providerId,
  weeklyHours: weeklyHours.instructorId,
  diaryExceptions: diaryExceptions.instructorId,
  privateEntries: privateEntries.instructorId,
  slots: slots.instructorId,
  photos: uploads.ownerId,
};

const WITHHELD: PgColumn[] = [sessions.tokenHash, calendarFeeds.secretHash, decisions.operatorId];

export async function selectOwnRecords(db: Db, userId: string): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {};
  for (const [section, owner] of Object.entries(SECTIONS)) {
    const columns = Object.entries(getTableColumns(owner.table));
    records[section] = await db
      .select(Object.fromEntries(columns.filter(([, column]) => !WITHHELD.includes(column))))
      .from(owner.table)
      .where(eq(owner, userId));
  }
  return records;
}

export async function selectAllTrips(db: Db, userId: string): Promise<TripRow[]> {
  return db.select().from(trips).where(involving(userId)).orderBy(trips.startsAt);
}
