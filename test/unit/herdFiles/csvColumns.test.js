import { assignColumn, detectColumnMapping } from '../../../src/domain/herd/csv/importColumns';

function describeMapping(headerLine, ...lines) {
  const headers = headerLine.split(',');
  const rows = lines.map((line) => ({ cells: line.split(',') }));
  const entries = Object.entries(detectColumnMapping({ headers, rows })).filter(
    ([, index]) => index !== null,
  );
  return Object.fromEntries(entries.map(([name, index]) => [name, headers[index]]));
}

describe('the columns', () => {
  test.each([
    ['Ear Tag No.,Gender,D.O.B. (m/d/y)', { tag: 'Ear Tag No.', sex: 'Gender', birthDate: 'D.O.B. (m/d/y)' }],
    ['Cow #,Calf #,Calving Date', { tag: 'Calf #', damTag: 'Cow #', birthDate: 'Calving Date' }],
    ['Cow #,Calving Date,Born', { tag: 'Cow #', birthDate: 'Born' }],
    ['Tag,B/H', { tag: 'Tag', sex: 'B/H' }],
    ['Cow #,Calving Date', { tag: 'Cow #' }],
    ['Tag,Calf Tag', { tag: 'Calf Tag', damTag: 'Tag' }],
    ['Animal ID,Dam ID', { tag: 'Animal ID', damTag: 'Dam ID' }],
    ['id,tag,dam_id', { tag: 'tag', recordId: 'id', damRecordId: 'dam_id' }],
    ['id,ear_tag,dam_animal_id', { tag: 'ear_tag', recordId: 'id', damRecordId: 'dam_animal_id' }],
  ])('%s are recognised', (headerLine, expected) => {
    expect(describeMapping(headerLine)).toEqual(expected);
  });

  test('serve one field each after a correction', () => {
    expect(assignColumn({ tag: 0, damTag: 1 }, 'tag', 1)).toEqual({ tag: 1, damTag: null });
  });
});

describe('the tag column', () => {
  test.each([
    ['Cow #,Sex,DOB,Bull #', 'Cow #'],
    ['ID,Sex,DOB,Bull ID,Dam ID', 'ID'],
    ['Bull #,DOB', 'Bull #'],
  ])('of %s is the bull’s only when there is no other', (headerLine, tag) => {
    expect(describeMapping(headerLine).tag).toBe(tag);
  });

  test.each([
    ['Tag,Sex,DOB,Breed,Calf Tag', '412,Cow,3/1/18,Angus,601', 'Tag'],
    ['Cow #,Calf #,Sex,Type', '412,601,Heifer,Cow', 'Cow #'],
    ['Cow,Sex,Calf', '412,Cow,601', 'Cow'],
    ['Tag,DOB,Calf Tag', '412,3/1/18,601', 'Tag'],
  ])('of the cow list %s is the cow’s', (headerLine, line, tag) => {
    expect(describeMapping(headerLine, line).tag).toBe(tag);
  });

  test('of a calving book that lists a dry cow is the calf’s', () => {
    expect(describeMapping('Tag,DOB,Sex,Calf Tag', '412,3/1/26,B,601', '413,,dry cow,').tag).toBe('Calf Tag');
  });
});

describe('a calf’s columns', () => {
  test.each([
    ['Cow,Calving Date,Calf Sex,Birth Wt', { tag: 'Cow' }],
    ['Tag,Birth Date,Breed,Calf Sex,Calving Date', { tag: 'Tag', birthDate: 'Birth Date', breed: 'Breed' }],
    ['Tag,Calf DOB,Calf Breed,DOB', { tag: 'Tag', birthDate: 'DOB' }],
  ])('in %s do not describe the cow', (headerLine, expected) => {
    expect(describeMapping(headerLine)).toEqual(expected);
  });

  test('include a plain sex and date of birth that give a “Cow” a bull’s sex', () => {
    expect(describeMapping('Cow,DOB,Sex', '412,3/1/26,B', '413,3/2/26,H')).toEqual({ tag: 'Cow' });
  });

  test('outrank the cow’s in a calving book', () => {
    expect(describeMapping('Cow #,DOB,Breed,Calf #,Calf Breed,Calving Date')).toMatchObject({
      birthDate: 'Calving Date',
      breed: 'Calf Breed',
    });
  });

  test('describe a plain tag that has a dam and no sex or date of birth of its own', () => {
    expect(describeMapping('Tag,Dam,Calf Sex')).toMatchObject({ sex: 'Calf Sex' });
  });
});
