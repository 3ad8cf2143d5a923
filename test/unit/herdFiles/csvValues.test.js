import { planCsv, readCsvAnimal, readCsvReason } from '../../support/herdFileActions';

function planBirthDates(texts, answers) {
  return planCsv(['Tag,Sex,DOB', ...texts.map((text, index) => `${index},cow,"${text}"`)], { answers });
}

const listBirthDates = ({ animals }) => animals.map(({ birthDate }) => birthDate);

describe('a tag', () => {
  test.each(['007', '12E3', '3-12'])('stays the text %s', async (tag) => {
    expect(await readCsvAnimal('Tag,Sex', `${tag},cow`)).toMatchObject({ tag });
  });

  test.each([
    ['', 'No tag'],
    ['A'.repeat(21), '20 characters or fewer'],
    ['8.40003E+14', 'rounded this tag'],
    ['Total', 'summary line'],
  ])('of %j rejects its row', async (tag, reason) => {
    expect(await readCsvReason('Tag,Sex', `${tag},cow`)).toContain(reason);
  });
});

describe('a date', () => {
  test.each([
    '3/14/2019',
    '03-14-19',
    '3.14.19',
    '2019-03-14',
    '2019/3/14',
    '20190314',
    'Mar 14, 2019',
    'March 14th 2019',
    '14-Mar-19',
    'Thursday, March 14, 2019',
    '3/14/2019 12:00 AM',
    '2019-03-14T00:00:00Z',
    '43538',
  ])('may be written %s', async (text) => {
    expect(listBirthDates(await planBirthDates([text]))).toEqual(['2019-03-14']);
  });

  test.each(['', '?', 'unknown', 'N/A'])('of %j is unknown', async (text) => {
    expect(listBirthDates(await planBirthDates([text]))).toEqual([null]);
  });

  test.each(['2/30/2026', '3/14', 'DNC', '31519', '1/0/1900'])('of %s rejects its row', async (text) => {
    expect((await planBirthDates([text])).rejectedRows[0].reason).toBe(
      `“${text}” is not a date like 3/14/2026`,
    );
  });

  test('in the future rejects its row', async () => {
    expect((await planBirthDates(['10/23/2026'])).rejectedRows[0].reason).toContain('future');
  });

  test.each(['2019', '3/2018', '2018-03', 'Spring 2018', "Fall '18", 'Mar-19', 'March 2018'])(
    'of %s has no day, and goes to the notes',
    async (text) => {
      expect((await planBirthDates([text])).animals).toMatchObject([
        { birthDate: null, notes: `Born ${text}` },
      ]);
    },
  );

  test('is a day number when another in its column can be nothing else', async () => {
    expect(listBirthDates(await planBirthDates(['40200', '42800', '43525']))).toEqual([
      '2010-01-22',
      '2017-03-06',
      '2019-03-01',
    ]);
  });

  test.each([[['41519']], [['41519', '43525', '101519']]])('among %j is asked about', async (texts) => {
    expect((await planBirthDates(texts)).questions).toMatchObject([{ key: 'digitFormat:birthDate' }]);
  });

  test('is read without slashes when the user says so', async () => {
    const plan = await planBirthDates(['41519', '101519'], { 'digitFormat:birthDate': 'monthDayYear' });
    expect(listBirthDates(plan)).toEqual(['2019-04-15', '2019-10-15']);
  });

  test('is month first by default', async () => {
    expect(listBirthDates(await planBirthDates(['3/4/2026']))).toEqual(['2026-03-04']);
  });

  test('is day first when other dates prove it', async () => {
    expect(listBirthDates(await planBirthDates(['3/4/2026', '14/3/2026', '15/3/2026']))[0]).toBe(
      '2026-04-03',
    );
  });

  test.each([[['3/4/2026', '14/3/2026']], [['03.04.2026']]])(
    'among %j waits for its order',
    async (texts) => {
      expect(await planBirthDates(texts)).toMatchObject({ animals: [], questions: [{ key: 'dateOrder' }] });
      expect(listBirthDates(await planBirthDates(texts, { dateOrder: 'dayFirst' }))[0]).toBe('2026-04-03');
    },
  );
});

describe('a sex', () => {
  test.each([
    ['B', '', 'bull'],
    ['h', '', 'heifer'],
    ['S', '', 'steer'],
    ['Hfr.', '', 'heifer'],
    ['STR', '', 'steer'],
    ['bull calf', '', 'bull'],
    ['Bred Heifer', '', 'heifer'],
    ['1st calf heifer', '', 'heifer'],
    ['Heifer', 'Cow', 'cow'],
    ['Steer', 'Bull', 'steer'],
    ['F', 'Cow', 'cow'],
    ['', 'Bull', 'bull'],
  ])('of %j with the type %j is %s', async (text, type, sex) => {
    expect(await readCsvAnimal('Tag,Sex,Type', `1,${text},${type}`)).toMatchObject({ sex });
  });

  test.each(['M', 'F', 'Female', '2', ''])('of %j is asked about', async (code) => {
    const plan = await planCsv(['Tag,Sex', `1,${code}`, `2,${code.toLowerCase()}`]);
    expect(plan).toMatchObject({
      animals: [],
      questions: [{ key: `sex:${code.toLowerCase()}`, rowCount: 2 }],
    });
  });

  test('follows the answer', async () => {
    expect(await readCsvAnimal('Tag,Sex', '1,M', { 'sex:m': 'steer' })).toMatchObject({ sex: 'steer' });
  });

  test('may follow the age of a female', async () => {
    const lines = ['Tag,Sex,DOB', '1,F,2025-03-01', '2,F,2024-03-01'];
    const { animals } = await planCsv(lines, { answers: { 'sex:f': 'byAge' } });
    expect(animals.map(({ sex }) => sex)).toEqual(['heifer', 'cow']);
  });

  test('may follow the age of a female whose birth date has no day', async () => {
    const animal = await readCsvAnimal('Tag,Sex,DOB', '1,F,Spring 2026', { 'sex:f': 'byAge' });
    expect(animal).toMatchObject({ sex: 'heifer' });
  });

  test.each(['Died', 'bull/heifer twins', 'not a cow', 'ex bull'])('of %j rejects its row', async (text) => {
    expect(await readCsvReason('Tag,Sex', `1,${text}`)).toBe(`“${text}” is not cow, heifer, steer or bull`);
  });
});

test('an unquoted comma rejects the row instead of shifting its values', async () => {
  expect(await readCsvReason('Tag,Sex,Notes,Breed', '1,cow,Gentle, polled,Angus')).toContain(
    'More values than columns',
  );
});
