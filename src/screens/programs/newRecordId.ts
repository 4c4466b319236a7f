/** In place of a record's ID, this route segment opens an editor for a new record. */
export const NEW_RECORD_ID = 'new';
