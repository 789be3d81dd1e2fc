// The types of code that can be made. Each is described once: its fields, their rules, its payload.
import * as v from 'valibot';

import { MAX_LENGTH } from '../constants/limits';
import { asciiDigits } from '../utils/digits';
import { isBlank, lengthOf } from '../utils/text';

// A rule's message is its key under create.problems.
const rule = (...steps) => v.pipe(v.string(), ...steps);
const trimmed = rule(v.trim());
// Copying from another app can bring invisible direction marks along.
const tidied = v.transform((text) => text.replace(/\p{Cf}/gu, '').trim());

const url = rule(
  tidied,
  v.regex(/^https?:\/\//i, 'urlStart'),
  v.regex(/^https?:\/\/[^\s/?#]\S*$/i, 'urlShape'),
);
const email = rule(
  tidied,
  v.transform((text) => text.replace(/^mailto:/i, '')),
  v.regex(/^[^\s@<>,;:]+@[^\s@<>,;:.]+(\.[^\s@<>,;:.]+)+$/, 'email'),
);
const phone = rule(
  tidied,
  v.transform((text) => asciiDigits(text).replace(/\s/g, '').replace('＋', '+')),
  v.regex(/^\+?\d*$/, 'phoneCharacters'),
  v.regex(/\d/, 'phoneDigits'),
);

const wifiValue = (text) => text.replace(/[\\;,:]/g, '\\$&');
const vCardValue = (text) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');

const fullName = ({ firstName, lastName, company }) =>
  [firstName, lastName].filter(Boolean).join(' ') || company;

function vCard(contact) {
  const { firstName, lastName, company, phone: number, email: address } = contact;
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${vCardValue(lastName)};${vCardValue(firstName)};;;`,
    `FN:${vCardValue(fullName(contact))}`,
    company && `ORG:${vCardValue(company)}`,
    number && `TEL:${number}`,
    address && `EMAIL:${vCardValue(address)}`,
    'END:VCARD',
  ];
  return lines.filter(Boolean).join('\r\n');
}

/**
 * A field has a `name` and a `rule`, and either an `input` kind or `choices`. An `optional` field
 * may be blank; one with `when` exists only while that holds. `problems` checks across fields,
 * and `title` names a code that has no label.
 */
export const CODE_TYPES = {
  text: {
    icon: 'text-outline',
    fields: [
      { name: 'text', input: 'multiline', rule: rule(v.check((text) => !isBlank(text), 'text')) },
    ],
    title: ({ text }) => text,
    payload: ({ text }) => text,
  },
  url: {
    icon: 'link-outline',
    fields: [{ name: 'url', input: 'url', rule: url }],
    title: (values) => values.url,
    payload: (values) => values.url,
  },
  wifi: {
    icon: 'wifi-outline',
    // Neither name nor password is trimmed: spaces may be part of both.
    fields: [
      {
        name: 'ssid',
        input: 'exact',
        rule: rule(v.check((ssid) => !isBlank(ssid) && lengthOf(ssid) <= MAX_LENGTH.ssid, 'ssid')),
      },
      { name: 'security', choices: ['WPA', 'WEP', 'none'], rule: v.string() },
      {
        name: 'password',
        input: 'exact',
        rule: rule(v.nonEmpty('password')),
        when: ({ security }) => security !== 'none',
      },
    ],
    title: ({ ssid }) => ssid,
    payload: ({ ssid, security, password }) =>
      security === 'none'
        ? `WIFI:T:nopass;S:${wifiValue(ssid)};;`
        : `WIFI:T:${security};S:${wifiValue(ssid)};P:${wifiValue(password)};;`,
  },
  contact: {
    icon: 'person-outline',
    fields: [
      { name: 'firstName', input: 'name', rule: trimmed },
      { name: 'lastName', input: 'name', rule: trimmed },
      { name: 'company', input: 'name', rule: trimmed },
      { name: 'phone', input: 'phone', rule: phone, optional: true },
      { name: 'email', input: 'email', rule: email, optional: true },
    ],
    problems: (contact) => (fullName(contact) ? {} : { firstName: 'name' }),
    title: fullName,
    payload: vCard,
  },
  email: {
    icon: 'mail-outline',
    fields: [{ name: 'email', input: 'email', rule: email }],
    title: (values) => values.email,
    // These have a meaning of their own in a mailto: link.
    payload: (values) => `mailto:${values.email.replace(/[%?#&]/g, encodeURIComponent)}`,
  },
  phone: {
    icon: 'call-outline',
    fields: [{ name: 'phone', input: 'phone', rule: phone }],
    title: (values) => values.phone,
    payload: (values) => `tel:${values.phone}`,
  },
};
