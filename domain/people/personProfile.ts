import { DEFAULT_CLOSENESS } from '../../constants/limits';
import type { Person } from '../types';

/** Everything about a person that the person form edits. */
export type PersonProfile = Omit<Person, 'id' | 'x' | 'y' | 'createdAt' | 'updatedAt'> & {
  groupIds: string[];
  tagIds: string[];
  /** Stored values, keyed by field id. A field without a value is absent. */
  fieldValues: Record<string, string>;
};

export const EMPTY_PERSON_PROFILE: PersonProfile = {
  name: '',
  closeness: DEFAULT_CLOSENESS,
  notes: '',
  phone: null,
  email: null,
  contactRef: null,
  overdueDaysOverride: null,
  isOverdueExempt: false,
  groupIds: [],
  tagIds: [],
  fieldValues: {},
};
