type SampleEntry = {
  daysAgo: number;
  text: string;
  /** The attendees' first names, each with their own note or null. */
  notes: Record<string, string | null>;
};

export const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    daysAgo: 1,
    text: 'Walked the new space with Noor and Inès. Opening is set for April.\n\nThe back room gets the afternoon light, so the workshops will go there. Ask Sam who fitted the Northwind showroom.',
    notes: { Noor: 'Lease is signed. Needs an introduction to a lighting supplier.', Inès: null },
  },
  {
    daysAgo: 3,
    text: 'Evening at the wall. Jon is looking for a designer.\n\nFinn and Łucja are planning a week in Kalymnos and have room for two more.',
    notes: { Jon: null, Ada: null, Finn: null, Łucja: null },
  },
  {
    daysAgo: 6,
    text: 'Founders’ breakfast at Maya’s. Everyone is hiring, and nobody has time to interview.',
    notes: {
      Maya: 'Offered to read the pricing proposal before it goes to Northwind.',
      Arjun: 'Closed the seed round. Wants a sales lead by summer.',
      Sofia: 'Second shop opens soon. Interested in a pilot.',
      Ben: null,
      June: 'Moving the team to four-day weeks.',
    },
  },
  {
    daysAgo: 9,
    text: 'Quarterly books with Rosa. Two invoices are missing.',
    notes: { Rosa: null, Paul: null },
  },
  {
    daysAgo: 12,
    text: 'Long lunch with the Northwind team. Renewal moves to March.',
    notes: {
      Sam: 'Renewal moves to March. Wants pricing for two more sites. Mia starts swimming.',
      Priya: 'Up to 28 km on her long runs. Will introduce me to the new finance lead.',
      Tomás: null,
      Yuki: 'Transfers to the Lisbon site next month.',
    },
  },
  {
    daysAgo: 15,
    text: 'Coffee on the stairs. She is away for two weeks; water the plants.',
    notes: { Carmen: null },
  },
  {
    daysAgo: 18,
    text: 'Open evening at the studio. Zoë’s class is full until spring.\n\nMateo and Bea want to share a stall at the design market.\n\nClara ordered forty bowls for the restaurant.',
    notes: { Zoë: null, Mateo: null, Bea: null, Clara: null, Émile: null, Nina: null },
  },
  {
    daysAgo: 21,
    text: 'Lena took the forecast apart in ten minutes. Cut the third tier.',
    notes: { Lena: null, Victor: null, Omar: null },
  },
  {
    daysAgo: 24,
    text: 'Site visit at the Northwind depot.',
    notes: {
      Grace: 'Wants one contract for all sites. The board meets in six weeks.',
      Farah: 'Asked for a security review before the pilot.',
      Oskar: null,
      Dan: null,
    },
  },
  {
    daysAgo: 27,
    text: 'Wes showed the first prints. Ravi can frame them in a week.',
    notes: { Wes: null, Ravi: null },
  },
  {
    daysAgo: 29,
    text: 'Bouldering, then noodles. Kofi knows someone at the port authority.',
    notes: { Kofi: null, Tess: null, Ivan: null, Finn: null },
  },
  {
    daysAgo: 34,
    text: 'Call with Sam. The second site is live and the night shift likes it.',
    notes: { Sam: null },
  },
  {
    daysAgo: 40,
    text: 'Marta’s shoulder has healed. She leads her first 7a next season.',
    notes: { Marta: null, Jon: null },
  },
  {
    daysAgo: 47,
    text: 'Three viewings with Noor. The old print works is the one.',
    notes: { Noor: null },
  },
  {
    daysAgo: 52,
    text: 'Budget review. Hana needs figures per site, on one page.',
    notes: { Hana: null, Priya: null },
  },
  {
    daysAgo: 63,
    text: 'Demo for purchasing. Leo cares most about delivery times.',
    notes: { Leo: null, Farah: null, Sam: 'Backed the proposal in the room.' },
  },
  {
    daysAgo: 71,
    text: 'Founders’ breakfast. Maya talked about saying no to big clients.',
    notes: { Maya: null, Arjun: null, Lena: null },
  },
  {
    daysAgo: 88,
    text: 'Priya introduced me to Sam over coffee. Three sites, all on paper.',
    notes: { Priya: null, Sam: null },
  },
];
