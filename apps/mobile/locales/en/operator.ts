export const operator = {
  queue: {
    title: 'Queue',
    empty: 'Nobody is waiting. New applications appear here, oldest first.',
    sent: 'Sent {{when}}',
    first: 'New',
    mended: 'Sent again',
    renewal: 'Renewal',
  },
  providers: {
    title: 'Providers',
    search: 'Name or plate',
    expiring: 'Expiring or expired',
    empty: {
      all: 'Instructors and drivers appear here once they apply.',
      expiring: 'No documents are due for renewal.',
      search: 'Nobody matches. Try a part of the name or plate.',
    },
  },
  trips: {
    title: 'Trips',
    empty: 'No trips are under way.',
    people: '{{provider}} with {{customer}}',
    due: 'Due to end {{when}}',
    overdue: 'Overdue',
    close: 'Close trip',
    completes:
      'It has started, so it will count as completed, with the cash still to record. Both sides are told.',
    cancels: 'It has not started, so it will be cancelled. Both sides are told.',
    closed: 'The trip is closed.',
  },
  log: {
    title: 'Log',
    empty: 'Every decision is recorded here, with who made it, when and why.',
    by: '{{date}}, {{time}} · by {{operator}}',
    history: 'Decisions so far',
  },
  file: {
    title: 'Review',
    version: 'Version {{version}}',
    changes_one: '{{count}} change since the last review',
    changes_other: '{{count}} changes since the last review',
    duplicates_one: '{{count}} duplicate',
    duplicates_other: '{{count}} duplicates',
    objection: 'Last turned down because',
    was: 'Was {{before}}',
    heldBy: '{{name}} is already verified with this.',
    openOther: 'Open their file',
    renewal: 'These are the new details. The verified ones stay in force until you verify these.',
    rejectedRenewal: 'These changes were rejected. The values marked "Was" are the ones in force.',
    changedMeanwhile:
      'They sent a new version while you had this open, so nothing has been decided.',
    reviewAgain: 'Review the new version',
    own: 'This is your own file, so another operator must decide.',
    theirTurn: 'There is nothing to decide until they send it again.',
  },
  photo: {
    enlarge: 'Enlarge: {{title}}',
    changed: 'New photo',
    earlier: 'See the earlier one',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    turn: 'Turn',
  },
  decision: {
    verified: {
      action: 'Verify',
      question: 'Verify {{name}}?',
      effect:
        'They can take bookings through {{date}}. A reason is optional, and goes only in the log.',
      done: '{{name}} is verified.',
    },
    rejected: {
      action: 'Reject',
      question: 'Reject this application?',
      effect: '{{name}} will read your reason, so say what to fix.',
      done: 'Rejected. {{name}} has been told why.',
    },
    withdrawn: {
      action: 'Withdraw',
      question: 'Withdraw this verification?',
      effect:
        '{{name}} goes offline and reads your reason. Future lessons are cancelled and their learners are told. A trip under way can finish.',
      done: '{{name}} is no longer verified.',
    },
    despiteDuplicate:
      'Another verified provider holds the same number or plate. If that is in order, note why.',
    endsSooner:
      'This ends sooner than the present verification. Any lessons after {{date}} will be cancelled.',
  },
};
