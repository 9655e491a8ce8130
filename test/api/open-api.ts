import { bodyOf } from '../harness/people.ts';

/** The operations in `/openapi.json`, each with its route and the names in its query and body. */
export async function readOperations(server) {
  const { paths, components } = await bodyOf(server.stranger.get('/openapi.json'));

  const namesIn = ({ $ref, allOf = [], properties = {} }) =>
    $ref
      ? namesIn(components.schemas[$ref.split('/').at(-1)])
      : [...Object.keys(properties), ...allOf.flatMap(namesIn)];

  const fieldNamesOf = ({ parameters, requestBody }) => [
    ...parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => namesIn(schema)),
  ];

  const published = Object.entries(paths).filter(([path]) => !path.startsWith('/dev/'));
  return published.flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      fieldNames: fieldNamesOf(operation),
    })),
  );
}
