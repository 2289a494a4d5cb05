import fc from 'fast-check';
import { createListSplitter } from '@/rules/archive/listSplitter';

function readInPieces(text, size) {
  const splitter = createListSplitter('records');
  const records = [];
  for (let at = 0; at < text.length; at += size) {
    records.push(...splitter.push(text.slice(at, at + size)));
  }
  return { ...JSON.parse(splitter.rest()), records };
}

const awkward = fc.string({ unit: fc.constantFrom(...'"\\[]{},: a\n🍜') });
const value = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.record({ records: fc.array(awkward), notes: awkward }),
);

test('any layout, cut anywhere, reads as JSON.parse reads it whole', () => {
  fc.assert(
    fc.property(
      fc.record({ before: value, records: fc.array(value), after: value }),
      fc.constantFrom(0, 2, '\r\n'),
      fc.integer({ min: 1, max: 200 }),
      (file, indent, size) => {
        const text = JSON.stringify(file, null, indent);
        expect(readInPieces(text, size)).toEqual(JSON.parse(text));
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  '{"records":[{"a":1}{"a":2}]}',
  '{"records":[{"a":1},]}',
  '{"records":[,{"a":1}]}',
  '{"records":[{"a":1},{"a":2}',
  '{"records":[{"a":1},{"a":"b',
  '{"records":[{"a":1}}}',
  '{"records":[{"a":1}]} more',
])('%s is refused however it is cut', text => {
  for (let size = 1; size <= text.length; size++) {
    expect(() => readInPieces(text, size)).toThrow();
  }
});
