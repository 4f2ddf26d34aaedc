const AMOUNT_PATTERN = /^\$?(\d{1,6}|\d{1,3},\d{3})(?:[.,](\d{0,2}))?$/;

/** Returns the cents of a typed amount under $1,000,000, or null. Some keypads offer only a decimal comma. */
export function parseRent(text) {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, dollars, fraction = ''] = match;
  return Number(dollars.replace(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Returns `cents` as editable text: "1460" or "1495.50". */
export function formatRentInput(cents) {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** Returns the exact amount, for comparison with a report: "$1,460" or "$1,495.50". */
export function formatRent(cents) {
  return `$${(cents / 100).toLocaleString('en-US', { minimumFractionDigits: cents % 100 === 0 ? 0 : 2 })}`;
}
