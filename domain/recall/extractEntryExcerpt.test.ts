import { extractEntryExcerpt, type AttendedEntry } from './extractEntryExcerpt';

function buildAttendedEntry(overrides: Partial<AttendedEntry>): AttendedEntry {
  return { text: '', note: null, otherAttendeeNames: ['Priya Nair'], ...overrides };
}

describe('extractEntryExcerpt', () => {
  it('prefers the note to a paragraph that names the person', () => {
    const entry = buildAttendedEntry({ note: 'Wants pricing.', text: 'Sam was late.' });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Wants pricing.');
  });

  it('ignores a blank note', () => {
    const entry = buildAttendedEntry({ note: ' \n', text: 'Sam was late.' });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Sam was late.');
  });

  it('joins only the paragraphs that name the person', () => {
    const entry = buildAttendedEntry({ text: 'Sam was late.\r\n\r\nPriya ran.\nCall Sam back.' });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Sam was late.\nCall Sam back.');
  });

  it('uses the opening for the only attendee', () => {
    const entry = buildAttendedEntry({ text: '\nCoffee on the stairs.', otherAttendeeNames: [] });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Coffee on the stairs.');
  });

  it('prefers a paragraph that names the only attendee to the opening', () => {
    const entry = buildAttendedEntry({ text: 'Rain.\nSam was late.', otherAttendeeNames: [] });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Sam was late.');
  });

  it('starts a long paragraph at the sentence that names the person', () => {
    const entry = buildAttendedEntry({ text: `${'Priya ran. '.repeat(9000)}Later Sam joined.` });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('…Later Sam joined.');
  });

  it('truncates a long note', () => {
    const entry = buildAttendedEntry({ note: 'x'.repeat(100_000) });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe(`${'x'.repeat(600)}…`);
  });

  it.each([
    ['Sam Rivera', 'Lunch, then sam rivera.'],
    ['Sam Rivera', 'At Sam’s place.'],
    ['Sam Rivera', 'sam wants pricing'],
    ['Sam Rivera', 'Sam R. signed.'],
    ['Sam Rivera', 'Seeing Sam Tuesday.'],
    ['Sam Rivera', 'Thanked Sam. Lee left.'],
    ['Sam Rivera', 'At Northwind Sam said the budget is frozen.'],
    ['Sam Rivera', 'Today in New York Sam signed.'],
    ['Sam Rivera', 'In March Sam will renew.'],
    ['Sam Rivera', 'Their CFO Sam wants a discount.'],
    ['Sam Rivera', 'Send Sam Q3 figures.'],
    ['Zoë Adler', "Zoe's class is full."],
    ['Lucja Nowak', 'Łucja is away.'],
    ['Dan O’Neil', "Dan O'Neil called."],
    ['Ирина Соколова', 'Сегодня Ирина переехала.'],
    ['نور حداد', 'قابلت نور اليوم'],
    ['田中花子', '今日は田中花子さんと会った。'],
    ['田中 花子', '今日は田中花子と会った。'],
    ['田中 花子', '田中さんは元気。'],
    ['王伟', '今天王伟说要搬家。'],
    ['김민수', '김민수는 이사했다.'],
    ['Sam Rivera', '今日はSamと会った。'],
    ['🌻 Sunny', 'Sunny moved house.'],
    ['Dr. Sam Rivera', 'Sam signed.'],
    ['Mrs. Smith', 'Mrs Smith signed.'],
    ['Will Hart', 'Will wants a quote.'],
    ['Will Hart', 'Send the quote to Will.'],
    ['June Park', 'June is hiring.'],
  ])('finds %s in "%s"', (name, text) => {
    expect(extractEntryExcerpt(buildAttendedEntry({ text }), name)).toBe(text);
  });

  it.each([
    ['Sam Rivera', 'Priya ran 28 km.'],
    ['Sam Rivera', 'Samantha is moving.'],
    ['Sam Rivera', 'Wissam is moving.'],
    ['Sam Rivera', 'Sam Lee is moving.'],
    ['Sam', 'Sam Lee is moving.'],
    ['Sam Rivera', 'Sam Rivera-Lopez is moving.'],
    ['Anne Holt', 'Anne-Marie is moving.'],
    ['Neil Fox', 'O’Neil is moving.'],
    ['Mrs. Smith', 'Mrs. Jones is moving.'],
    ['Sam’s mom', 'Sam’s car broke down.'],
    ['Ann Lee', 'Lunch with Mary Ann.'],
    ['Ann Lee', 'At Mary Ann’s place.'],
    ['Ann Lee', 'Waved at Mary Ann and left.'],
    ['Ann Lee', 'At lunch Mary Ann said no.'],
    ['Don Reed', 'Don’t forget the keys.'],
    ['Will Hart', 'Priya will call.'],
    ['Will Hart', 'Priya is away. Will call her on Monday.'],
    ['Will', 'Will discuss it with Priya.'],
    ['Bill Shaw', 'The bill was high.'],
    ['June Park', 'Priya starts in June and moves in July.'],
    ['田中 花子', '田中太郎さんと会った。'],
    ['アン', 'アンケートを送った。'],
    ['🌻', 'Priya ran.'],
  ])('does not find %s in "%s"', (name, text) => {
    expect(extractEntryExcerpt(buildAttendedEntry({ text }), name)).toBeNull();
  });

  it.each([
    ['Sam Rivera', 'Sam Lee', 'Sam is moving.'],
    ['Sam', 'Sam Lee', 'Sam is moving.'],
    ['Sam Rivera', 'sam rivera', 'Sam Rivera is moving.'],
    ['Ann Lee', 'Mary Ann Lee', 'Mary Ann Lee is moving.'],
    ['James Fox', 'Tom James', 'Tom James is moving.'],
  ])('does not attribute to %s what may be about the attendee %s', (name, otherName, text) => {
    const entry = buildAttendedEntry({ text, otherAttendeeNames: [otherName] });

    expect(extractEntryExcerpt(entry, name)).toBeNull();
  });

  it('tells attendees with the same first name apart by their full names', () => {
    const entry = buildAttendedEntry({
      text: 'Sam Lee is moving.\nSam Rivera signed.',
      otherAttendeeNames: ['Sam Lee'],
    });

    expect(extractEntryExcerpt(entry, 'Sam Rivera')).toBe('Sam Rivera signed.');
  });
});
