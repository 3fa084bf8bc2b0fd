import { createScriptedTemplates } from '../../../dev/standIns/camera/scriptedFaces';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import type { TemplatePage } from '../../redux/api/generatedApi';
import { MODEL_ID } from '../face/faceVector';
import { createTemplateCache } from './templateCache';

const ENROLLED = {
  employeeId: 'employee-1',
  modelId: MODEL_ID,
  templates: createScriptedTemplates(1),
};
const PAGE: TemplatePage = {
  items: [ENROLLED],
  nextCursor: 'a',
  hasMore: false,
  fullSyncCount: null,
};

function createSyncedCache() {
  const store = createMemoryStorage().openStore('templates');
  const cache = createTemplateCache(store);
  cache.feed.applyPage({ ...PAGE, fullSyncCount: 1 });
  return { store, cache, index: cache.getIndex() };
}

test('templates survive a restart', () => {
  const { store } = createSyncedCache();

  expect(createTemplateCache(store).getIndex().ids).toEqual(Array(3).fill('employee-1'));
});

test('a refresh with no changed template rewrites no template', () => {
  const { store, cache, index } = createSyncedCache();
  const setValue = jest.spyOn(store, 'set');

  cache.feed.applyPage({ ...PAGE, nextCursor: 'b' });

  expect(setValue.mock.calls.map(([key]) => key)).toEqual([`position:${MODEL_ID}`]);
  expect(cache.getIndex()).toBe(index);
});

test('a re-enrolment replaces the templates', () => {
  const { cache, index } = createSyncedCache();

  cache.feed.applyPage({
    ...PAGE,
    items: [{ ...ENROLLED, templates: createScriptedTemplates(2) }],
  });

  expect(cache.getIndex().ids).toEqual(index.ids);
  expect(cache.getIndex().vectors).not.toEqual(index.vectors);
});

test.each([
  ['a deletion', { items: [{ ...ENROLLED, modelId: null, templates: [] }] }],
  ['an enrolment with another model', { items: [{ ...ENROLLED, modelId: 'another-model' }] }],
  ['a full sync without the employee', { items: [], fullSyncCount: 0 }],
])('%s removes the templates', (_name, changes) => {
  const { cache } = createSyncedCache();

  cache.feed.applyPage({ ...PAGE, ...changes });

  expect(cache.getIndex().ids).toEqual([]);
});
