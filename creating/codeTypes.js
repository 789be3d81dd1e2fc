// The types of code that can be made. Each is described once: its fields, their rules, its payload.
import * as v from 'valibot';

import { emailRule, phoneRule, urlRule } from './addresses';
import { MAX_LENGTH } from '../constants/limits';
import { isBlank, lengthOf } from '../utils/text';

// A rule's message is its key under create.problems, and a hint is a key under create.hints.
const rule = (...steps) => v.pipe(v.string(), ...steps);
const trimmed = rule(v.trim());

const SHORTEST_WPA_PASSWORD = 8;
// A joiner is part of the spelling only after an emoji or a letter of another script.
const HIDDEN_CHARACTER = /(?![ \u200C\u200D])[\p{Cf}\p{Cc}\p{Z}]|(^|[ -~])[\u200C\u200D]/u;

function unseenCharacterHint(text) {
  if (/^\p{Z}|\p{Z}$/u.test(text)) return 'edgeSpace';
  return HIDDEN_CHARACTER.test(text) ? 'hiddenCharacter' : undefined;
}

function passwordHint(password, { security }) {
  const tooShort = security === 'WPA' && lengthOf(password) < SHORTEST_WPA_PASSWORD;
  return unseenCharacterHint(password) ?? (tooShort ? 'shortPassword' : undefined);
}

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
 * may be blank; one with `when` exists only while that holds. Its `hint` points out a likely slip
 * in a value that is allowed, and a `limit` is its own, below the payload's. `problems` checks
 * across fields, and `title` names a code that has no label.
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
    fields: [{ name: 'url', input: 'url', rule: urlRule }],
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
        limit: MAX_LENGTH.ssid,
        hint: unseenCharacterHint,
      },
      { name: 'security', choices: ['WPA', 'WEP', 'none'], rule: v.string() },
      {
        name: 'password',
        input: 'exact',
        rule: rule(v.nonEmpty('password')),
        hint: passwordHint,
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
      { name: 'phone', input: 'phone', rule: phoneRule, optional: true },
      { name: 'email', input: 'email', rule: emailRule, optional: true },
    ],
    problems: (contact) => (fullName(contact) ? {} : { firstName: 'name' }),
    title: fullName,
    payload: vCard,
  },
  email: {
    icon: 'mail-outline',
    fields: [{ name: 'email', input: 'email', rule: emailRule }],
    title: (values) => values.email,
    // These have a meaning of their own in a mailto: link.
    payload: (values) => `mailto:${values.email.replace(/[%?#&]/g, encodeURIComponent)}`,
  },
  phone: {
    icon: 'call-outline',
    fields: [{ name: 'phone', input: 'phone', rule: phoneRule }],
    title: (values) => values.phone,
    payload: (values) => `tel:${values.phone}`,
  },
};
