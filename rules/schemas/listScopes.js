import {
  createEnumField,
  createIntegerField,
  createObjectSchema,
  textField,
  uuidField,
} from './fields.js';

const MAX_OFFSET = 1_000_000;

export const pageSchema = createObjectSchema({
  search: textField,
  offset: createIntegerField(0, MAX_OFFSET),
});

export const listScopeSchema = pageSchema.shape({
  scope: createEnumField(['current', 'past']),
  id: uuidField,
});

/** For a response about one event. The scope omits the past records that the event does not use. */
export const currentScopeSchema = createObjectSchema({ scope: createEnumField(['current']) });
