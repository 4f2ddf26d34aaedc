import serverEnglish from '../../../server/internal/export/locales/en.json';
import serverSpanish from '../../../server/internal/export/locales/es.json';
import appEnglish from '../../i18n/en.json';
import appSpanish from '../../i18n/es.json';

const listKeys = (labels) => Object.entries(labels).map(([group, texts]) => [group, Object.keys(texts)]);

it.each([
  ['English', serverEnglish, appEnglish],
  ['Spanish', serverSpanish, appSpanish],
])("labels the values of a CSV file in %s with the app's words", (_language, serverLabels, appTexts) => {
  expect(serverLabels).toMatchObject({
    stages: appTexts.stages,
    statuses: appTexts.statuses,
    trades: appTexts.trades,
    blocker_categories: appTexts.blockerCategories,
    walk_kinds: appTexts.walk.kinds,
    conditions: appTexts.walk.conditions,
    rooms: appTexts.walk.rooms,
    items: appTexts.walk.items,
  });
});

it('has every CSV label in both languages', () => {
  expect(listKeys(serverSpanish)).toEqual(listKeys(serverEnglish));
});
