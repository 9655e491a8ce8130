import { isPlainObject } from 'es-toolkit';

/** Every field of a value, at any depth, such as `{ path: 'points.0.lat', value: 52.5 }`. */
export function fieldsIn(value, prefix = '') {
  if (!Array.isArray(value) && !isPlainObject(value)) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    { path: prefix + key, value: inner },
    ...fieldsIn(inner, `${prefix}${key}.`),
  ]);
}

/** A copy of `whole` in which one field has another value. */
export function withField(whole, path, value) {
  const [key, ...rest] = path.split('.');
  const changed = rest.length > 0 ? withField(whole[key], rest.join('.'), value) : value;
  return Array.isArray(whole) ? whole.with(key, changed) : { ...whole, [key]: changed };
}
