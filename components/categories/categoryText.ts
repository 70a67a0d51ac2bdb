/** The words that differ between groups and tags. */
export const CATEGORY_TEXT = {
  group: {
    title: 'Groups',
    singular: 'group',
    plural: 'groups',
    namePlaceholder: 'A company, a club, a family',
    purpose: 'People who belong together, such as a company. They sit together on your map.',
  },
  tag: {
    title: 'Tags',
    singular: 'tag',
    plural: 'tags',
    namePlaceholder: 'A role, a city, an interest',
    purpose: 'What people have in common across groups, such as “buyer” or “Lisbon”.',
  },
} as const;
