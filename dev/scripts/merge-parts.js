// Builds server/openapi.yaml from server/openapi/*.yaml and src/i18n/<language>.json from src/i18n/parts/.
const fs = require('node:fs');

const listFiles = (directory, pattern) =>
  fs
    .readdirSync(directory)
    .filter((name) => pattern.test(name))
    .sort()
    .map((name) => `${directory}/${name}`);

function mergeOpenApi() {
  const blocksByPath = new Map();
  let schemas = '';
  for (const file of listFiles('server/openapi', /^\d.*\.yaml$/)) {
    const [pathText, schemaText] = fs
      .readFileSync(file, 'utf8')
      .replace(/^paths:\n/, '')
      .split(/^schemas:\n/m);
    for (const block of pathText.split(/^(?= {2}\/)/m).filter(Boolean)) {
      const [pathLine, ...lines] = block.split('\n');
      blocksByPath.set(pathLine, (blocksByPath.get(pathLine) ?? '') + lines.join('\n'));
    }
    schemas += (schemaText ?? '').replace(/^(?=.)/gm, '  ');
  }
  const paths = [...blocksByPath].map(([pathLine, body]) => `${pathLine}\n${body}`).join('');
  const root = fs.readFileSync('server/openapi/_root.yaml', 'utf8');
  fs.writeFileSync(
    'server/openapi.yaml',
    root.replace('#PATHS\n', () => paths).replace('#SCHEMAS\n', () => schemas),
  );
}

function mergeMessages(target, source, file) {
  for (const [key, value] of Object.entries(source)) {
    if (typeof value === 'object' && !Array.isArray(value)) {
      mergeMessages((target[key] ??= {}), value, file);
    } else {
      target[key] ??= value;
    }
  }
}

mergeOpenApi();
for (const language of ['en', 'es']) {
  const messages = {};
  for (const file of listFiles('src/i18n/parts', new RegExp(`\\.${language}\\.json$`))) {
    mergeMessages(messages, JSON.parse(fs.readFileSync(file, 'utf8')), file);
  }
  fs.writeFileSync(`src/i18n/${language}.json`, `${JSON.stringify(messages, null, 2)}\n`);
}
