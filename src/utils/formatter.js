import moment from 'moment';
import 'moment/locale/es';

import { parseDate } from './dates';

const DATE_PATTERNS = {
  en: {
    default: 'ddd, MMM D',
    short: 'MMM D',
    long: 'dddd, MMMM D',
    withYear: 'MMM D, YYYY',
    month: 'MMMM YYYY',
    weekday: 'ddd',
  },
  es: {
    default: 'ddd D MMM',
    short: 'D MMM',
    long: 'dddd D [de] MMMM',
    withYear: 'D MMM YYYY',
    month: 'MMMM [de] YYYY',
    weekday: 'ddd',
  },
};

const WHOLE_NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns the functions that turn API values into text in `language`. */
export function createFormatter(language) {
  return {
    /** Rounds half up to whole dollars: "$1,460". */
    formatDollars: (cents) => `$${WHOLE_NUMBER_FORMAT.format(Math.round(cents / 100))}`,

    /** `style` is a key of DATE_PATTERNS. The default gives "Tue, Jan 12". */
    formatDate: (date, style = 'default') =>
      parseDate(date).locale(language).format(DATE_PATTERNS[language][style]).replaceAll('.', ''),

    /** Short names from Sunday to Saturday, so that an index is the API's weekday number. */
    listWeekdayNames: () =>
      moment
        .localeData(language)
        .weekdaysShort()
        .map((name) => name.replace('.', '')),

    /** "Jan 12, 3:05 PM" in the property's `timeZone`, or in the phone's when it is omitted. */
    formatTimestamp: (timestamp, timeZone) =>
      new Date(timestamp).toLocaleString(`${language}-US`, {
        timeZone,
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),

    /** "2 hours ago". A timestamp ahead of the phone's clock counts as now. */
    formatElapsedTime: (timestamp) => moment.min(moment(timestamp), moment()).locale(language).fromNow(),
  };
}
