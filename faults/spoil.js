// Each value here breaks its schema, so a request that holds one must be refused. Values are JSON text, since
// some have no JavaScript form.
const json = JSON.stringify;
const nested = (open, close) => open.repeat(20_000) + '1' + close.repeat(20_000);
const OF_TYPE = {
  string: ['"text"', '"12"', '""'],
  number: ['7', '-0.5', '1e400'],
  boolean: ['true', 'false'],
  null: ['null'],
  array: ['[]', '[null]', nested('[', ']')],
  object: ['{"a":1}', '{"toString":1}', '{"__proto__":{"admin":true}}', nested('{"a":', '}')],
};
const HUGE = ['1e308', '-1e308', '1e400', '9223372036854775808', '-9007199254740993'];
const IMPOSSIBLE_DAYS = [
  '2027-02-30',
  '2027-13-01',
  '2025-02-29',
  '0000-00-00',
  '99999-01-01',
  '9999-12-31',
  '٢٠٢٧-٠١-٠١',
];
const UNSTORABLE = ['"a\\u0000b"', '"a\\ud800b"'];
/** Secrets are only hashed, so any character will do in them. */
const HASHED = /password|token/i;

function breaking(schema, name) {
  const choices = schema.anyOf ?? [schema];
  const types = choices.flatMap(({ type }) => type).map((type) => (type === 'integer' ? 'number' : type));
  const { type, format, pattern, maxLength, minimum, maximum, maxItems, enum: listed } = choices[0];
  const values = Object.entries(OF_TYPE).flatMap(([other, examples]) => (types.includes(other) ? [] : examples));
  if (types.includes('number')) values.push(...HUGE);
  if (type === 'integer') values.push('1.5');
  if (minimum !== undefined) values.push(String(minimum - 1));
  if (maximum !== undefined) values.push(String(maximum + 1));
  if (maxLength !== undefined) values.push(json('x'.repeat(maxLength + 1)));
  if (maxItems !== undefined) values.push(json(Array(maxItems + 1).fill({})));
  if (types.includes('string') && !HASHED.test(name) && format !== 'email') values.push(...UNSTORABLE);
  if (listed || format || pattern) values.push('"constructor"', json("'; drop table repair; --"));
  if (format === 'date') values.push(...IMPOSSIBLE_DAYS.map((day) => json(day)));
  if (format === 'date-time')
    values.push(...IMPOSSIBLE_DAYS.map((day) => json(`${day}T10:00:00Z`)), '"2027-01-01T25:61:00Z"');
  return values;
}

const HOLE = '"<hole>"';
const filled = (frame, texts) => texts.map((text) => json(frame).replace(HOLE, () => text));

/** Every way to spoil one place in this valid value, as JSON text. */
function spoiledValues(schema, value, name = '') {
  const inside = schema.items
    ? filled([JSON.parse(HOLE)], spoiledValues(schema.items, value?.[0]))
    : Object.entries(schema.properties ?? {}).flatMap(([field, fieldSchema]) =>
        filled({ ...value, [field]: JSON.parse(HOLE) }, spoiledValues(fieldSchema, value?.[field], field)),
      );
  const missing = (schema.required ?? []).map((field) => json({ ...value, [field]: undefined }));
  const unknown = schema.properties
    ? ['shopId', 'planStatus', '\0'].map((field) => json({ ...value, [field]: 'active' }))
    : [];
  return [...breaking(schema, name), ...inside, ...missing, ...unknown];
}

function spoiledFiles(bytes) {
  const cutShort = [0, 1, 2, 3, 5, 100, bytes.length - 1].map((length) => bytes.subarray(0, length));
  const behindSignature = [0, 0xff].map((fill) => Buffer.concat([bytes.subarray(0, 4), Buffer.alloc(100_000, fill)]));
  return [...cutShort, ...behindSignature, bytes.subarray(1), '{}', Buffer.concat([bytes, Buffer.alloc(1_100_000)])];
}

/** Batches like this one of a single valid write, whose input is wrong in each way that its own route would refuse. */
export function spoiledBatches({ requestBody }, valid) {
  const body = requestBody.content['application/json'].schema;
  const { updatedAt: _sentApart, ...properties } = body.properties;
  const schema = { type: 'object', properties, required: body.required.filter((name) => name in properties) };
  const [write] = valid.body.writes;
  const bodies = filled({ writes: [{ ...write, input: JSON.parse(HOLE) }] }, spoiledValues(schema, write.input));
  return bodies.map((text) => ({ ...valid, body: text }));
}

const BAD_IDS = ['0', 'null', '%00', '%ff', '%', "'or'1'='1", 'f'.repeat(36), 'x'.repeat(500)];
const BAD_IN_QUERY = ['%00', 'a%00b', '-1e999', '1'.repeat(3000), '2027-02-30', 'constructor'];

/** Requests like this valid one, each wrong in one way that follows from the operation's schemas. */
export function spoiledRequests({ parameters, requestBody, path }, valid) {
  const isFile = Buffer.isBuffer(valid.body);
  const request = { ...valid, body: isFile ? valid.body : valid.body && json(valid.body) };
  const [address, query] = request.url.split('?');
  const spoiled = [];
  if (isFile) spoiled.push(...spoiledFiles(valid.body).map((body) => ({ ...request, body })));
  else if (requestBody) {
    const bodies = spoiledValues(requestBody.content['application/json'].schema, valid.body);
    bodies.push(
      '',
      request.body.slice(0, -1),
      `${request.body}}`,
      `\0${request.body}`,
      json({ a: 'x'.repeat(600_000) }),
    );
    spoiled.push(...bodies.map((body) => ({ ...request, body })));
    spoiled.push({ ...request, headers: { ...request.headers, 'content-type': 'text/xml' } });
  }
  for (const { name, in: place, schema } of parameters) {
    if (place === 'header')
      spoiled.push(...BAD_IDS.map((id) => ({ ...request, headers: { ...request.headers, [name.toLowerCase()]: id } })));
    if (place === 'path') {
      const at = path.split('/').indexOf(`{${name}}`);
      spoiled.push(
        ...BAD_IDS.map((id) => ({
          ...request,
          url: address.split('/').with(at, id).join('/') + (query ? `?${query}` : ''),
        })),
      );
    }
    if (place === 'query') {
      const isFreeText = ['q', 'imei', 'phone'].includes(name);
      const values = BAD_IN_QUERY.slice(0, isFreeText ? 2 : undefined).map((value) => `${name}=${value}`);
      if (schema.type === 'string') values.push(`${name}=a&${name}=b`);
      const others = (query?.split('&') ?? []).filter((pair) => !pair.startsWith(`${name}=`));
      spoiled.push(...values.map((pair) => ({ ...request, url: `${address}?${[...others, pair].join('&')}` })));
    }
  }
  return spoiled;
}
