const TAGS = {
  praise: ['punctual', 'polite', 'clean', 'careful', 'good_route'],
  complaint: ['late', 'rude', 'dirty', 'rash', 'long_route', 'asked_extra'],
};

export const moodOf = (stars) => (stars >= 4 ? 'praise' : 'complaint');

/** The tags on offer for that many stars. They are stored by these names, whatever the rider's language. */
export const tagsFor = (stars) => TAGS[moodOf(stars)];
