// Writes the text length limits of the API's schemas, so that forms and server share them.
import {readFileSync, writeFileSync} from 'node:fs';

const {schemas} = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
).components;

const limits = {};
for (const [schemaName, {properties = {}}] of Object.entries(schemas)) {
  for (const [fieldName, {minLength = 0, maxLength}] of Object.entries(
    properties,
  )) {
    if (maxLength !== undefined) {
      limits[schemaName] ??= {};
      limits[schemaName][fieldName] = {minLength, maxLength};
    }
  }
}

writeFileSync(
  'src/api/inputLimits.json',
  `${JSON.stringify(limits, null, 2)}\n`,
);
