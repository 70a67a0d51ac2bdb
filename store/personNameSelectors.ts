import { createSelector } from '@reduxjs/toolkit';

import { getNameKey } from '../domain/names';
import { selectPeople } from './selectors';

export const selectPeopleWithNameKeys = createSelector([selectPeople], (people) =>
  people.map((person) => ({ person, nameKey: getNameKey(person.name) })),
);
