/** What may be the town in an address. It is `sure` unless it could as well be a street. */
export interface TownText {
  text: string;
  sure: boolean;
}

// Groups with a digit, as in "EH16 5DU" and "111 22", and the letters of the Dutch "1063 BH".
const NUMBERS = /^(?:\S*\d\S*(?:\s+|$))+(?:(?<=^\d{4} )[A-Z]{2}(?:\s+|$))?/;
const HOUSE_NUMBER = /^\d{1,3}\p{L}?(?:[-/;]\d{1,3}\p{L}?)*$/u;
const POLISH_POSTCODE = /^\d\d-\d{3}$/;
const STATE = /^[A-Z]{2,3}(?: \d{5})?$/;
const LOCAL_CITY = /[市区區町村시구]$/;

/** Reads "8 Rua Nova, 1100-001 Lisboa", where any of the four parts may be missing. */
export function townText(address: string): TownText | null {
  const parts = address.split(/,\s*/).filter(part => !STATE.test(part));
  const last = parts.at(-1) ?? '';
  const text = last.replace(NUMBERS, '');
  const number = last.slice(0, last.length - text.length).trim();
  if (!/\p{L}.*\p{L}/u.test(text) || /\d/.test(text)) {
    return null;
  }
  if (LOCAL_CITY.test(text)) {
    return { text, sure: true };
  }
  const isHouse = HOUSE_NUMBER.test(number) && !POLISH_POSTCODE.test(number);
  const followsStreet = parts.slice(0, -1).some(part => /\p{L}{3}/u.test(part));
  return isHouse && !followsStreet
    ? null
    : { text, sure: followsStreet && !isHouse };
}
