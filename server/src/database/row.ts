type StoredValue<Value> = Value extends boolean
  ? number
  : Value extends object
    ? string
    : Value;

/** `Entity` as SQLite returns it: booleans as 0 or 1, arrays and objects as JSON text. */
export type Row<Entity> = { [Key in keyof Entity]: StoredValue<Entity[Key]> };
