export const family = {
  settings: 'Settings',
  yourData: 'Your data',
  location: 'Record where moments happen',
  locationHint: 'On this device, when it allows',
  plan: {
    title: 'Subscription',
    states: { trial: 'Trial', active: 'Subscribed', lapsed: 'Ended' },
    trialEnds_one: 'Your free trial ends within a day, on {{day}}.',
    trialEnds_other: 'Your free trial ends in {{count}} days, on {{day}}.',
    active: 'Your monthly subscription is active.',
    lapsed: 'Your record is safe, and you can read and export all of it. Subscribe to add more.',
    promise:
      'Whatever you decide, your family keeps its record. Nothing is removed when a trial or subscription ends.',
    testPurchase: 'Make a test purchase',
    testNotice: 'This server is a try-out. A purchase here is only a test, and nothing is charged.',
    byOperator: 'Subscriptions on this server are arranged with whoever runs it.',
    restore: 'Restore purchase',
    nothingToRestore: 'No subscription was found.',
    ownerOnly: 'The parent who created the family looks after the subscription.',
  },
  partner: {
    title: 'Partner',
    invite: 'Invite your partner',
    inviteHint: 'Share the whole record',
    intro:
      'A partner sees and adds to the whole record. Only you can manage the subscription or delete the family.',
    email: 'Your partner’s e-mail',
    send: 'Send invite',
    sent: 'Invite for {{email}}',
    howToJoin:
      'They choose “Join a family” and enter this code with that address. It works once, until {{day}}.',
    cancel: 'Cancel invite',
    remove: 'Remove partner',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They will be signed out, and their phone’s copy wiped when it next connects. What they have sent stays in your record.',
  },
  join: {
    headline: 'Join a family',
    message: 'Enter the code from your invite, with the address that it was sent to.',
    code: 'Invite code',
    submit: 'Join',
  },
  export: {
    title: 'Export everything',
    hint: 'Records, photos, voice notes and reports',
    message:
      'One ZIP file with all your records as JSON, every photo and voice note, and every report. It is yours to keep, with or without a subscription.',
    submit: 'Export',
    done: 'Your export is ready.',
    unsent_one: '1 change that the server refused will not be in the export.',
    unsent_other: '{{count}} changes that the server refused will not be in the export.',
    anyway: 'Export anyway',
    failed:
      'The export did not arrive whole. Check your connection and free space, then try again.',
  },
  delete: {
    title: 'Delete account',
    hint: 'Remove the family and all its records',
    warning:
      'This removes every moment, photo, voice note, report and community post, for both parents. It cannot be undone.',
    exportFirst: 'Export everything first',
    name: 'Type the family name to confirm',
    submit: 'Delete everything',
  },
  privacy: {
    title: 'Privacy',
    hint: 'What is stored and who sees it',
    stored: {
      title: 'What is stored',
      text: 'Your e-mail address and name; your children’s names, dates of birth and reading levels; and what you log, plan and read. It is kept on this device and on the server that you signed in to. Whoever runs that server can reach it.',
    },
    seen: {
      title: 'Who sees it',
      text: 'You and your partner. A child who signs in sees only their own lessons. Other parents see your name and what you post in the community, and nothing about your children. There are no ads or trackers, and nothing is sold.',
    },
    writeUps: {
      title: 'Write-ups',
      text: 'They are made on the server, or on a model server chosen by whoever runs it. The writer is given your note with a first name and age. The surnames and dates of birth that we know are taken out first, though handwriting in a photo cannot be checked. Voice notes are turned into text on the server.',
    },
    places: {
      title: 'Places',
      text: 'A moment records where you are only if you allow it. Photos lose their hidden location details, and reports never show coordinates.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'If the app crashes, it sends the server its version, your device’s model and where in the code it stopped. Nothing in that identifies you or a child.',
    },
    leaving: {
      title: 'Leaving',
      text: 'You can export everything at any time. Deleting the family ends access at once and removes its records within the hour. The server’s backups expire within 30 days.',
    },
  },
} as const;
