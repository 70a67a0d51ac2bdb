import { findChanges, removeDeletedCategories } from './personDraft';

describe('findChanges', () => {
  it('returns only the changed properties', () => {
    const changes = findChanges({ name: 'Sam', notes: 'Tea' }, { name: 'Sam', notes: '' });

    expect(changes).toEqual({ notes: '' });
  });

  it('ignores the order of ids', () => {
    expect(findChanges({ tagIds: ['a', 'b'] }, { tagIds: ['b', 'a'] })).toBeNull();
  });
});

describe('removeDeletedCategories', () => {
  it('removes the ids that no longer exist', () => {
    const draft = { groupIds: ['work', 'deleted'], tagIds: ['deleted'] };

    expect(removeDeletedCategories(draft, new Set(['work']), new Set())).toEqual({
      groupIds: ['work'],
      tagIds: [],
    });
  });

  it('adds no ids to a draft that has none', () => {
    const draft = removeDeletedCategories({ name: 'Sam' }, new Set(), new Set());

    expect(draft).toStrictEqual({ name: 'Sam' });
  });
});
