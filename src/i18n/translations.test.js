import { listMatches, readSources } from '../test/sources';
import english from './en.json';
import spanish from './es.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenTexts(group, keyPrefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

const englishTexts = new Map(flattenTexts(english));
const spanishTexts = new Map(flattenTexts(spanish));
const keys = [...new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))];
const listMissingKeys = (names, keyPrefix = '') => names.filter((name) => !keys.includes(keyPrefix + name));

describe('the two languages', () => {
  it('have the same keys', () => {
    expect([...spanishTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  it('have the same placeholders', () => {
    const joinPlaceholders = (text = '') => listMatches(text, /\{\{(\w+)/g).join();

    const differingTexts = [...englishTexts].filter(
      ([key, text]) => joinPlaceholders(text) !== joinPlaceholders(spanishTexts.get(key)),
    );

    expect(differingTexts).toEqual([]);
  });

  it('have a text for one and for many wherever they have a plural form', () => {
    const incompleteKeys = keys.filter(
      (key) => !englishTexts.has(key) && !(englishTexts.has(`${key}_one`) && englishTexts.has(`${key}_other`)),
    );

    expect(incompleteKeys).toEqual([]);
  });
});

describe("the app's source", () => {
  const source = readSources('src', /^(?!test\b).*(?<!\.test)\.js$/);
  const groupNames = Object.keys(english).join('|');
  const literalKeys = [
    ...listMatches(source, /\bt\(\s*'([^']+)'/g),
    ...listMatches(source, new RegExp(`'((?:${groupNames})\\.[\\w.]+)'`, 'g')),
  ];
  const templateKeys = listMatches(source, new RegExp(`\`((?:${groupNames})\\.[^\`]+)\``, 'g'));
  // A literal may name a group of keys, and an expression in a template stands for any name.
  const keyPatterns = [...literalKeys, ...templateKeys].map(
    (key) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '[^.]+')}(\\.|$)`),
  );

  it('uses only keys that exist', () => {
    expect(keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
  });

  it('uses every key', () => {
    expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });

  it('has a text for each of its own error codes', () => {
    const codes = listMatches(source, /(?:ApiError\(\w+, \{|status: 0,) code: '(\w+)'/g);

    expect(codes).toContain('photo_missing');
    expect(listMissingKeys(codes, 'errors.')).toEqual([]);
  });
});

describe("the server's source", () => {
  const source = readSources('server/internal', /(?<!_test|\.gen)\.go$/);

  it('has a text for every error code', () => {
    const codes = listMatches(source, /\bNew(?:InvalidField)?\(\s*[\w."]+,\s*"(\w+)",/g);

    expect(codes).toEqual(expect.arrayContaining(['not_found', 'plan_lapsed', 'deadline_before_move_out']));
    expect(listMissingKeys(codes, 'errors.')).toEqual([]);
  });

  it('has a text for every audit code but that of a note, which shows its body', () => {
    const auditSource = readSources('server/internal', /^(?!importer\b).*(?<!_test|\.gen)\.go$/);
    const codes = listMatches(auditSource, /(?:\bCode:|\.Code =|\bcode :?=|Entry\()\s*"(\w+[a-z])"/g);

    expect(codes).toEqual(expect.arrayContaining(['turn_scheduled', 'holdover_recorded', 'punch_item_added']));
    expect(listMissingKeys(codes, 'audit.codes.')).toEqual(['note_added']);
  });

  it('has a text for every notification event', () => {
    const events = listMatches(source, /NotificationEvent = "(\w+)"/g);

    expect(events).toContain('task_assigned');
    expect(listMissingKeys(events, 'inbox.events.')).toEqual([]);
  });
});
