export default {
  sos: {
    button: 'SOS',
    title: 'Emergency help',
    sendAlert: 'Send alert',
    callPolice: 'Call police ({{hotline}})',
    explanation: 'The alert opens as a text to your contacts, with your location and this cab. You then press Send.',
    noContacts: 'You have no emergency contacts yet. Add them to send an alert with your location.',
    contactsNotLoaded: 'Your emergency contacts have not reached this phone yet, so no alert can be written.',
    addContacts: 'Add contacts',
    textAlone: 'Text {{name}} alone',
    callContact: 'Call {{name}}',
    noDialer: 'This device cannot make calls. Dial {{number}} from a phone.',
    outcome: {
      unknown:
        'Press Send in your messages app. We cannot see whether it went: if anyone was left out, text them below.',
      sent: 'Your phone is sending the alert. We cannot see whether it arrived: you can text or call each contact below.',
      cancelled: 'The alert was not sent. Tap Send alert to open it again.',
      failed: 'This device could not open a text message. Call your contacts or the police instead.',
    },
  },
  message: {
    sos: 'SOS! This is {{name}}. I need help.',
    location: 'My location: {{link}}',
    lastLocation: 'My last known location ({{time}}): {{link}}',
    locationUnknown: 'My location is unknown.',
    cab: 'Cab {{plate}}, {{car}}, driver {{driver}}',
    cabLocation: 'Cab last seen ({{time}}): {{link}}',
    pickup: 'Pickup ({{place}}): {{link}}',
    share: 'I am taking a cab.',
    shareTo: 'I am taking a cab to {{place}}.',
  },
  notifications: {
    channel: 'Trip updates',
    cab: '{{plate}} · {{car}} · {{driver}}',
    completed: 'Trip completed',
    completedText: 'Tap to see your fare and payment.',
  },
};
