/** The home-screen shortcuts. `androidIcon` names both a glyph in logo.svg and its resource. */
export const QUICK_ACTIONS = [
  {
    id: 'addPerson',
    title: 'Add person',
    iosIcon: 'symbol:person.badge.plus',
    androidIcon: 'shortcut_add_person',
  },
  {
    id: 'todayEntry',
    title: 'Today’s entry',
    iosIcon: 'symbol:book',
    androidIcon: 'shortcut_today_entry',
  },
  {
    id: 'search',
    title: 'Search',
    iosIcon: 'symbol:magnifyingglass',
    androidIcon: 'shortcut_search',
  },
] as const;

export type QuickActionId = (typeof QUICK_ACTIONS)[number]['id'];
