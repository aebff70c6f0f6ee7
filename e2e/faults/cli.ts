import { parseArgs } from 'node:util';

import { runFaults } from './run';

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '200' }, seed: { type: 'string', default: `${Date.now()}` } },
});
if (!/^[1-9]\d*$/.test(values.kills)) {
  console.error('--kills takes a whole number above 0.');
  process.exit(1);
}

console.log(`Seed ${values.seed}`);
const counts = await runFaults(values.seed, Number(values.kills), ({ evenings, kills }) =>
  console.log(`Evening ${evenings} checked, after ${kills} of ${values.kills} kills`),
);
console.table(counts);
console.log('No acknowledged write was lost, none was applied twice, and all devices ended equal.');
