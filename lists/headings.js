// What a column's heading says about it. A higher rank is a surer sign of that role.
import { searchKey } from '../utils/searchKey';

const LONGEST_HEADING = 60;
const NUMBER = '(#|N[OR]|NUM|NUMBER|NUMMER|ID|CODE|REF|REFERENCE)';

const words = (list) => new RegExp(`(^| )(${list})( |$)`);
const whole = (list) => new RegExp(`^(${list})$`);

const OF_ORDER = words(`(ORDER|BOOKING|INVOICE) ?${NUMBER}|^ORDER$`);

// The first rule that fits decides. Headings are in upper case, with no accents or punctuation.
const RULES = [
  ['other', 0, words('TYPE|FORMAT|SYMBOLOGY|STATUS|DATE|TIME|CATEGORY|IMAGE|PHOTO|SCANNED')],
  ['other', 0, words('PRICE|COST|VALUE|PREIS|PRIX|PRECIO|TAX|VAT|PAID|FEES?|DISCOUNT|PROMO')],
  ['other', 0, words('E ?MAIL|PHONE|TELEPHONE|MOBILE|TEL|ZIP|POSTAL|POSTCODE|COUNTRY|ADDRESS')],
  ['code', 100, words('BAR ?CODES?|(EAN|UPC|GTIN|ISBN)(\\d*|S|A|E)|QR|QRCODE|SECRET')],
  ['code', 100, words('STRICHCODE|STREEPJESCODE|CODE A? ?BARRES?|CODIGO DE BARRAS|CODICE A BARRE')],
  ['code', 80, words(`ASSET TAG|(ASSET|TICKET|TAG|BADGE|INVENTORY|INVENTAR) ?${NUMBER}`)],
  ['code', 70, whole('TAG|TICKET|CODES?|CODIGO|CODICE|KOD|КОД|ШТРИХ ?КОД')],
  ['code', 15, OF_ORDER],
  ['code', 15, words('HANDLE')],
  ['other', 0, words('LOCATION|BIN|SHELF|AISLE|ROOM|SEAT|TABLE|ROW|FLOOR|GATE|ZONE|EVENT')],
  ['other', 0, words('SUPPLIER|VENDOR|BRAND|COMPANY|MANUFACTURER|DEPARTMENT|GROUP|OPTION\\d*')],
  ['other', 0, words('MIN|MAX|MINIMUM|MAXIMUM|REORDER|ON ORDER|SOLD|PACK|POLICY|TRACKER')],
  [
    'other',
    0,
    words('GRAMS|WEIGHT|KG|SIZE|COLOU?R|YEAR|AGE|NOTES?|COMMENTS?|REMARKS?|CHECKED|DIFFERENCE'),
  ],
  ['code', 55, words(`SKU|PLU|ARTIKEL ?(NR|NUMMER)|(ITEM|PRODUCT|PART|ARTICLE|STOCK) ${NUMBER}`)],
  ['code', 45, words('SERIAL|SERIENNUMMER|S N|CODE|TOKEN|UUID')],
  ['code', 30, words('ID|REF|REFERENCE|IDENTIFIER')],
  ['firstName', 90, words('(FIRST|GIVEN) ?NAME|FORENAME|VORNAME|PRENOM|^FIRST$')],
  ['lastName', 90, words('(LAST|FAMILY) ?NAME|SURNAME|NACHNAME|APELLIDOS?|^LAST$')],
  ['name', 100, words('(ATTENDEE|GUEST|FULL|ITEM|PRODUCT|ASSET|HOLDER) ?NAME')],
  ['name', 50, words('(TICKET|BUYER) NAME')],
  ['name', 80, words('NAMES?|TITLE|(ARTIKEL)?BEZEICHNUNG|NOM|NOMBRE|NOME|NAAM|DESIGNATION')],
  ['name', 70, whole('ATTENDEE|GUEST|(TICKET )?HOLDER|PARTICIPANT|VISITOR|MEMBER|CUSTOMER')],
  ['name', 60, words('DESCRIPTION|DESC|BESCHREIBUNG|DESCRIPCION|LIBELLE')],
  ['name', 60, whole('ITEM|PRODUCT|ARTICLE|ARTIKEL|PRODUKT|PRODUIT|PRODUCTO|ASSET')],
  ['quantity', 100, words('EXPECTED|ON ?HAND|SOH|QOH|SOLL|SOLLBESTAND')],
  ['other', 0, words('COUNTED|ACTUAL')],
  ['quantity', 80, words('QTY|QUANTITY|MENGE|ANZAHL|QUANTITE|QTE|CANTIDAD|QUANTITA|AANTAL')],
  ['quantity', 70, words('STOCK|INVENTORY|(LAGER)?BESTAND|AVAILABLE')],
  ['quantity', 50, whole('COUNT|UNITS|PCS|PIECES|ADMITS?|(NUMBER OF )?(TICKETS|GUESTS)|BALANCE')],
  ['quantity', 20, whole('TOTAL|AMOUNT')],
];
// Beside a word for a quantity, these make it a threshold, a part of the stock or a pack's size.
const QUALIFIERS = [
  ['other', 0, words('LOW|SAFETY|MINI|MAXI|MINIMO|MINIMA|ALERTE?|THRESHOLD|BUFFER|TRACK|MANAGE')],
  [
    'other',
    0,
    words('COMMITTED|RESERVED|ALLOCATED|INCOMING|BACK ?ORDER(ED)?|DAMAGED|INCLUDED|PER'),
  ],
  ['quantity', 30, words('CASE|CARTON|BOX|PALLET|ORDER(ED)?')],
];
const OF_TICKETS = words('TICKETS?|ATTENDEES?|GUESTS?|SECRET|CHECKED IN|SEAT|FIRST ?NAME|ADMITS?');

const keyOf = (heading) =>
  searchKey(heading.slice(0, 2 * LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s!"$-/:-@[-`{-~]+/g, ' ')
    .replace(/ ?#/g, ' #')
    .trim();

/** `{ role, rank }`, or null for a heading that says nothing known. */
export function meaningOf(heading) {
  if (heading.length > LONGEST_HEADING || !/[^\d\s.,-]/.test(heading)) return null;
  const key = keyOf(heading);
  const fits = ([, , pattern]) => pattern.test(key);
  let rule = RULES.find(fits);
  if (rule?.[0] === 'quantity') rule = QUALIFIERS.find(fits) ?? rule;
  return rule ? { role: rule[0], rank: rule[1] } : null;
}

export const isAboutOrder = (heading) => OF_ORDER.test(keyOf(heading));
export const isAboutTickets = (headings) => headings.some((each) => OF_TICKETS.test(keyOf(each)));

// The app's own Totals, whose other headings may be the names of sessions.
const OWN_EXPORTS = [
  { code: 'text', quantity: 'count', with: ['format', 'firstAt'], isGuarded: true },
  { code: 'code', quantity: 'total', with: ['format', 'notes'], isGuarded: false },
];

export const ownExportOf = (headings) =>
  OWN_EXPORTS.find((own) =>
    [own.code, own.quantity, ...own.with].every((name) => headings.includes(name)),
  );
