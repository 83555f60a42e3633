import { sql } from 'drizzle-orm';

// Written without the product's own lists and queries, so that a mistake there shows here.
const UNFINISHED = `status not in ('completed', 'cancelled', 'declined', 'no_driver')`;
const UNDER_WAY = `${UNFINISHED} and status not in ('requested', 'confirmed', 'searching')`;
const BOOKED = `kind = 'lesson' and status not in ('cancelled', 'declined')`;

const overlapping = (person, [start, end], which) => `
  select id from (
    select id, ${start} as start, lag(${end}) over (partition by ${person} order by ${start}, ${end}) as last_end
    from trips where ${person} is not null and ${which}
  ) spans where start < last_end`;

/** Each query finds the ids of the rows that break its rule. */
const BREACHES = {
  'an instructor is double-booked': overlapping('provider_id', ['starts_at', 'ends_at'], BOOKED),
  'a learner is double-booked': overlapping(
    'customer_id',
    ['starts_at', 'ends_at'],
    `${BOOKED} and ${UNFINISHED}`,
  ),
  'a provider has, or had, two jobs at once': overlapping(
    'provider_id',
    ['under_way_at', `coalesce(completed_at, 'infinity')`],
    `(${UNDER_WAY} or status = 'completed')`,
  ),
  'a customer has two rides': `
    select customer_id as id from trips where kind = 'ride' and ${UNFINISHED}
    group by 1 having count(*) > 1`,
  'booked slots and lessons differ': `
    select coalesce(lesson.id, slot.id) as id
    from (select * from trips where ${BOOKED} and provider_id is not null) lesson
    full join (select * from slots where booked) slot
      on (slot.id, slot.starts_at, slot.ends_at) = (slot_id, lesson.starts_at, lesson.ends_at)
    where lesson.id is null or slot.id is null`,
  'a trip is stuck': `
    select id from trips, clock where ${UNFINISHED} and (
      (due_at > now) is not true or status = 'searching' and (dispatch_at > now) is not true)`,
  'a finished trip has a timer': `
    select id from trips
    where not (${UNFINISHED}) and coalesce(due_at, dispatch_at, overdue_reminder_at) is not null`,
  'an unfinished trip has lost a side': `
    select id from trips where ${UNFINISHED}
      and (customer_id is null or pickup is null or provider_id is null and status <> 'searching')`,
  'a live offer cannot be taken': `
    select id from offers where status = 'live' and (
      ride_id not in (select id from trips where status = 'searching')
      or driver_id in (select provider_id from trips where ${UNDER_WAY})
      or driver_id not in (select user_id from providers where online and status = 'verified'))`,
  'an unverified instructor has a lesson ahead': `
    select id from trips where status in ('requested', 'confirmed')
      and provider_id in (select user_id from providers where status <> 'verified')`,
  "a provider's stars do not add up": `
    select user_id as id from providers left join ratings on to_id = user_id group by user_id
    having (rating_sum, rating_count) <> (coalesce(sum(stars), 0), count(stars))`,
  "a deleted person's trip keeps its place or comment": `
    select trips.id from trips left join ratings on trip_id = trips.id
    where (customer_id is null or provider_id is null and (kind = 'lesson' or started_at is not null))
      and (pickup is not null or comment is not null)`,
  'a link is still shared for a finished trip': `
    select id from family_links
    where shared_trip_id in (select id from trips where not (${UNFINISHED}))`,
};

const EVERY_BREACH = sql.join(
  Object.entries(BREACHES).map(
    ([rule, query]) => sql`select ${rule}::text as rule, id from (${sql.raw(query)}) found`,
  ),
  sql` union all `,
);

/** Empty when all is well. Every timer due by `now` must have had its turn. */
export async function breachesIn(db, now) {
  const { rows } = await db.execute(
    sql`with clock as (select ${now.toISOString()}::timestamptz as now) ${EVERY_BREACH}`,
  );
  return rows;
}
