import * as z from 'zod';
import { defineAction } from '../actions/action';
import type { Draft } from '../actions/draft';
import { edit } from '../actions/edit';
import * as field from '../input/fields';
import { refuse } from '../input/refusal';
import { ITEM_KINDS } from '../records/choices';
import type { Category } from '../records/schemas';
import { fold } from '../search/fold';

async function uniquelyNamed(draft: Draft, category: Category): Promise<Category> {
  const siblings = await draft.find('category', { kind: category.kind });
  if (siblings.some(({ id, name }) => id !== category.id && fold(name) === fold(category.name)))
    refuse('name_taken', 'name');
  return category;
}

export const createCategory = defineAction({
  summary: 'Add a category',
  method: 'POST',
  path: '/categories',
  returns: 'category',
  input: { id: field.id, name: field.name, kind: z.enum(ITEM_KINDS) },
  run: (draft, { id, ...fields }) => uniquelyNamed(draft, draft.add('category', fields, id)),
});

export const editCategory = defineAction({
  summary: 'Rename a category',
  method: 'PATCH',
  path: '/categories/:id',
  returns: 'category',
  input: { id: field.id, name: field.name.optional(), baseVersion: field.baseVersion },
  async run(draft, { id, baseVersion, ...fields }) {
    return uniquelyNamed(draft, edit(draft, 'category', await draft.need('category', id), fields, baseVersion).record);
  },
});

export const deleteCategory = defineAction({
  summary: 'Delete a category that holds no items',
  method: 'DELETE',
  path: '/categories/:id',
  returns: 'category',
  input: { id: field.id },
  async run(draft, { id }) {
    const category = await draft.need('category', id);
    const items = await draft.find('item', { categoryId: id, archived: false });
    if (items.length > 0) refuse('category_in_use', 'id');
    return draft.remove('category', category);
  },
});
