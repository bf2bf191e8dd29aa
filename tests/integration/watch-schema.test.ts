import { TIMELINE_VERSION, widgetTimelineSchema } from '@golden-hour/domain/widgets';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const swiftSource = readFileSync('apps/mobile/targets/_shared/LightTimeline.swift', 'utf8');

const SWIFT_TYPES = { boolean: 'Bool', integer: 'Double', number: 'Int', string: 'String' };

// Both functions describe a type as nested objects and arrays. An optional key ends with "?".
function describeJsonSchema({ type, items, properties, required }) {
  if (type === 'array') return [describeJsonSchema(items)];
  if (type !== 'object') return SWIFT_TYPES[type];
  return Object.fromEntries(
    Object.entries(properties).map(([key, schema]) => [
      required.includes(key) ? key : `${key}?`,
      describeJsonSchema(schema),
    ]),
  );
}

function describeSwiftType(typeName) {
  if (typeName.startsWith('[')) return [describeSwiftType(typeName.slice(1, -1))];
  const structBody = swiftSource.match(`struct ${typeName}: Codable \\{([^}]*)\\}`)?.[1];
  if (!structBody) return typeName;
  return Object.fromEntries(
    [...structBody.matchAll(/let (\w+): ([[\]\w]+)(\??)/g)].map(
      ([, key, fieldType, optionalMark]) => [key + optionalMark, describeSwiftType(fieldType)],
    ),
  );
}

it("gives the watch's Codable structs the keys of the timeline's schema", () => {
  expect(describeSwiftType('LightTimeline')).toEqual(
    describeJsonSchema(z.toJSONSchema(widgetTimelineSchema)),
  );
});

it("gives the watch the timeline's version", () => {
  expect(swiftSource).toContain(`supportedVersion = ${TIMELINE_VERSION}\n`);
});
