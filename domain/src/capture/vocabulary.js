// Classes of English words. They say how a neighbouring date word is being used.
const setOf = (words) => new Set(words.trim().split(/\s+/));

export const DETERMINERS = setOf(`
  the a an our my your their his her its that these those each every any some another no`);

/** After one of these, a date is being talked about; it is not when the task is due. */
export const TOPIC_MARKERS = setOf(`
  from last past previous since of about re for to until till through thru after before between
  than vs or and not except dated in at with as like is was called named titled starting ending`);

/** Words that begin a new part of the sentence, so a date before one does not describe a noun. */
export const CONTINUATIONS = setOf(`
  at re about with for to and before after in on if so then or via from by around regarding when
  please pls asap latest morning afternoon evening night noon midday first am pm the a an our my`);

export const SUBJECTS = setOf('i we he she they you it who that which');

export const RELATIVES = setOf('who which why whether how');

export const PAST_VERBS = setOf(`
  was were had did met spoke sent said got came went told found made saw wrote took gave left lost
  broke heard paid bought ran won grew fell sat brought built began held caught thought`);

/** Verbs that tasks begin with. After one, a leading weekday is a date; before a noun it is a name. */
export const TASK_VERBS = setOf(`
  add announce answer apply approve arrange ask book bring build buy call cancel chase check clean
  close collect confirm create decide deploy discuss do draft drop email file finalize find finish
  fix follow get give go hire interview invite invoice launch look mail make meet message migrate
  move nudge onboard open order organize pay phone pick ping pitch plan post prep prepare present
  print publish push reach read record refund register rehearse release remind renew reply request
  respond review ring run schedule send set share ship sign start submit take talk tell test text
  thank try update upload visit wire work write`);

/** Nouns that show the word before them was a noun too, as in "Monday call notes". */
export const MEETING_NOUNS = setOf(
  'notes agenda recap prep recording summary slides minutes template schedule',
);

/** What turns a weekday into the name of an occasion. */
export const OCCASIONS = setOf(
  'black cyber good easter super giving fat ash palm shrove taco casual ruby blue',
);

/** What follows a fraction or a rating, as in "1/2 day" and "4/5 stars". */
export const MEASURES = setOf(
  'of day hour inch cup mile star rating score split done complete people',
);

export const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];
