import assert from 'node:assert/strict';
import { test } from 'node:test';

import { testServer } from '../testing/server';

const { anyone } = await testServer();
const { paths } = await anyone.ok('GET', '/openapi.json');

test('the document gives the parameters, body, answer and access of a call', () => {
  const { parameters, requestBody, responses, security } = paths['/performances/{id}/score'].put;
  assert.equal(parameters[0].name, 'id');
  const { required, properties } = requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['marksTenths', 'baseVersion']);
  assert.equal(properties.marksTenths.items.maximum, 100);
  assert.ok(responses[200].content['application/json'].schema.required.includes('reopenedTieGroups'));
  assert.deepEqual(security, [{ session: [] }]);
  assert.deepEqual(paths['/auth/login'].post.security, []);
});

test('the document tells files and empty answers from JSON', () => {
  assert.ok(paths['/competitions/{id}/logo'].put.requestBody.content['image/png']);
  assert.ok(paths['/competitions/{id}/results.csv'].get.responses[200].content['text/csv']);
  assert.deepEqual(Object.keys(paths['/rounds/{id}'].delete.responses), ['204', 'default']);
});
