export const cash = {
  due: 'Due',
  received: 'Received',
  short: 'Short',
  receivedOfDue: '{{received}} of {{due}}',
  unrecorded: '{{trips}} to record',
  quietWeek: 'No completed trips in this week.',
  unsettled: 'Still to settle',
  allSettled: 'Nobody owes you anything.',
  markPaid: 'Mark paid',
  record: 'Record cash',
  recordTitle: 'All the cash for this trip',
  export: 'Export all as CSV',
};
