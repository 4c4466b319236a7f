import { findByName, normalizeNameForMatch } from '../domain/names';
import {
  type NamePath,
  type Template,
  TEMPLATE_FORMAT,
  templateSchema,
} from '../domain/templates/template';
import type { Steps } from '../runtime/steps';
import { compressGzip } from './gzip';
import { ImportError, parseValue } from './ImportError';
import { encodeJson } from './json';

export function encodeTemplateFile(template: Template): Steps<Uint8Array> {
  return compressGzip(encodeJson({ format: TEMPLATE_FORMAT, template }));
}

/** Returns the whole template, or throws an `ImportError`. */
export function parseTemplateFile(json: Record<string, unknown>): Template {
  const template = parseValue(templateSchema, json.template, 'template');
  const keys = {
    profile: collectNameKeys(template.profiles ?? [], 'template.profiles'),
    group: collectNameKeys(template.groups, 'template.groups'),
    scene: collectNameKeys(template.scenes, 'template.scenes'),
  };
  const isKnown = (target: keyof typeof keys, path: NamePath): boolean => {
    if (typeof path === 'string') return keys[target].has(normalizeNameForMatch(path));
    const items = findByName(template.groups, path[0])?.items?.[
      target === 'scene' ? 'scenes' : 'rows'
    ];
    return findByName<{ name: string }>(items ?? [], path[1]) !== undefined;
  };
  const assertKnown = (target: keyof typeof keys, path: NamePath, name: string): void => {
    if (!isKnown(target, path)) throw new ImportError({ code: 'danglingReference', target, name });
  };
  for (const { name, profileName } of template.groups) {
    if (profileName !== undefined) assertKnown('profile', profileName, name);
  }
  for (const { name, entries } of template.scenes) {
    for (const { groupName } of entries) assertKnown('group', groupName, name);
  }
  for (const { targetType, targetName, otherGroupNames = [], time } of template.timers) {
    for (const name of [targetName, ...otherGroupNames]) assertKnown(targetType, name, time);
  }
  return template;
}

function collectNameKeys(items: { name: string }[], path: string): Set<string> {
  const keys = new Set<string>();
  items.forEach(({ name }, index) => {
    const key = normalizeNameForMatch(name);
    if (keys.has(key))
      throw new ImportError({ code: 'duplicateId', path: `${path}[${index}].name` });
    keys.add(key);
  });
  return keys;
}
